export const endText = ({ end, endsNextDay }) =>
  endsNextDay ? `${end}\u00a0+1` : end;

export const slotText = assignment =>
  `${assignment.start}–${endText(assignment)}`;
