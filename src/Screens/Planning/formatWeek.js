/** Returns "1–7 March 2027", or "29 Mar – 4 April 2027" across two months. */
export const formatWeek = ({ from, to }, format) =>
  from.slice(0, 7) === to.slice(0, 7)
    ? `${Number(from.slice(8))}–${format.date(to, 'full')}`
    : `${format.date(from, 'dayShort')} – ${format.date(to, 'full')}`;
