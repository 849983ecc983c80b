import path from 'node:path';
import { runnerImport } from 'vite';

// Node cannot load screens, and their routes are all that is needed here.
const withoutScreens = {
  name: 'without-screens',
  load: id => (/\/Screens\/(?!.*\/routes\.js$)/.test(id) ? 'export {}' : null),
};

const loaded = await runnerImport(
  path.resolve(import.meta.dirname, '../../src/Navigation/routes.js'),
  { plugins: [withoutScreens] },
);

export const { ROUTES } = loaded.module;

// The longest record has the most to show.
const fullest = async (entity, person) => {
  const sizeOf = record => JSON.stringify(record).length;
  const records = await person.list(entity);
  const [record] = records.reverse().sort((a, b) => sizeOf(b) - sizeOf(a));
  return record;
};

/** The entity whose record fills the holes in each route's path. */
const SAMPLES = {
  Visit: 'assignments',
  Intervention: 'interventions',
  CompleteRework: 'interventions',
  Scan: 'interventions',
  Report: 'reports',
  Check: 'quality-checks',
  Appointment: 'appointments',
  Order: 'orders',
  Request: 'requests',
  Site: 'sites',
  ClientReport: 'sites',
  InstructionsForm: 'sites',
  Instructions: 'site-instructions',
  Announcement: 'announcements',
  Person: 'users',
  Handover: 'unavailabilities',
  UnavailabilityForm: 'unavailabilities',
  PersonMonth: 'users',
};

const addressOf = async ({ name, path: pattern }, person) => {
  const required = pattern.replace(/\/:\w+\?/g, '');
  if (!required.includes(':')) return `/app/${required}`;
  if (!SAMPLES[name]) throw new Error(`Add a sample for the screen ${name}`);
  const sample = await fullest(SAMPLES[name], person);
  const fill = (hole, field) => sample[field];
  return sample && `/app/${required.replace(/:(\w+)/g, fill)}`;
};

/** `{ name, address }` for every route, but those with no record that this person reads. */
export const addressesFor = async person => {
  const screens = ROUTES.map(async route => ({
    name: route.name,
    address: await addressOf(route, person),
  }));
  return (await Promise.all(screens)).filter(({ address }) => address);
};
