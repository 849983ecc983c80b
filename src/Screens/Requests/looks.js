export const TYPE_LOOKS = {
  absence: { icon: 'calendar-remove-outline' },
  equipment: { icon: 'vacuum-outline' },
  incident: { icon: 'alert-outline', tone: 'bad' },
  complaint: { icon: 'account-alert-outline', tone: 'bad' },
  other: { icon: 'message-text-outline' },
};

export const STATE_LOOKS = {
  open: { icon: 'clock-outline', tone: 'warning' },
  in_progress: { icon: 'progress-wrench', tone: 'brand' },
  resolved: { icon: 'check', tone: 'good' },
  closed: { icon: 'archive-outline', tone: 'muted' },
  accepted: { icon: 'check', tone: 'good' },
  refused: { icon: 'close', tone: 'bad' },
};
