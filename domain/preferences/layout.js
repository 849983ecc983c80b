import { isLead } from '../people/roles.js';

// Programs spell these their own way (`Orders`, `pending_orders`, `pendingOrders`),
// so a name is stored as it came and known by the word in it. The first match wins.
const WORDS = {
  interventions: /intervention/i,
  orders: /order|suppl/i,
  requests: /request/i,
  quality: /quality|score|check|qc/i,
  appointments: /appointment/i,
  announcements: /announce/i,
  notifications: /notif/i,
  reports: /report/i,
  hours: /hour/i,
  insights: /insight/i,
  sync: /sync/i,
  admin: /admin/i,
  settings: /setting/i,
  assignments: /assignment|planning|schedule|visit|today/i,
  sites: /site/i,
  people: /people/i,
};

/** The part of the app that a widget's or a pin's name means, if any. */
export const subjectOf = name =>
  Object.keys(WORDS).find(subject => WORDS[subject].test(name));

/** Every widget, in the order that leads start with. */
export const WIDGETS = [
  'assignments',
  'quality',
  'orders',
  'requests',
  'interventions',
  'appointments',
];

const AGENT_WIDGETS = [
  'assignments',
  'appointments',
  'quality',
  'interventions',
];

/** The widgets on this user's Home, in order. */
export const widgetsOf = (user, chosen) => {
  if (!chosen) return isLead(user) ? WIDGETS : AGENT_WIDGETS;
  return [...new Set(chosen.map(subjectOf))].filter(subject =>
    WIDGETS.includes(subject),
  );
};

export const withPinToggled = (pins, name) => {
  const others = pins.filter(pin => subjectOf(pin) !== subjectOf(name));
  return others.length < pins.length ? others : [...pins, subjectOf(name)];
};
