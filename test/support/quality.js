import { TODAY } from './server.js';

const LABELS = ['Floors', 'Washrooms', 'Desks'];

export const rated = (...ratings) =>
  ratings.map((rating, index) => ({
    label: LABELS[index] ?? `Item ${index + 1}`,
    rating,
  }));

/** The fields of today's check of `agent`, rated 5, 3 and 4, unless `fields` differ. */
export const checkFields = ({ place, agent }, fields) => ({
  ...place,
  agentId: agent.id,
  date: TODAY,
  items: rated(5, 3, 4),
  comment: 'Good work overall.',
  ...fields,
});

export const inspect = (company, fields) =>
  company.supervisor.create('quality-checks', checkFields(company, fields));

/** Friday 5 March at 14:00 in Paris. */
export const TOMORROW_AT_TWO = '2027-03-05T13:00:00.000Z';

export const appointmentFields = ({ agent }, fields) => ({
  agentId: agent.id,
  at: TOMORROW_AT_TWO,
  type: 'training',
  place: 'Head office',
  ...fields,
});

export const book = (company, fields) =>
  company.supervisor.create('appointments', appointmentFields(company, fields));

/** The titles of a person's notifications, oldest first. */
export const noticesOf = async person =>
  (await person.list('notifications')).map(({ title }) => title);
