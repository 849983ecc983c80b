import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

const SCREENS = path.resolve(import.meta.dirname, '../../src/Screens');

// Read as text, because Node cannot load the screens that these files import.
const routesIn = file => {
  const text = readFileSync(path.join(SCREENS, file), 'utf8');
  const found = [...text.matchAll(/name: '(\w+)',\s+path: '(.*?)'/g)];
  if (found.length !== text.split('component:').length - 1)
    throw new Error(`Start each route in ${file} with its name and its path`);
  return found.map(([, name, pattern]) => ({ name, pattern }));
};

const ROUTES = readdirSync(SCREENS, { recursive: true })
  .filter(file => path.basename(file) === 'routes.js')
  .flatMap(routesIn);

export const ROUTE_NAMES = ROUTES.map(({ name }) => name);

// The longest record has the most to show.
const fullest = entity => async person => {
  const sizeOf = record => JSON.stringify(record).length;
  const records = await person.list(entity);
  const [record] = records.reverse().sort((a, b) => sizeOf(b) - sizeOf(a));
  return record;
};

/** What fills the holes in each route's path. */
const SAMPLES = {
  Visit: fullest('assignments'),
  Intervention: fullest('interventions'),
  Report: fullest('reports'),
  Check: fullest('quality-checks'),
  Appointment: fullest('appointments'),
  Order: fullest('orders'),
  Request: fullest('requests'),
  Site: fullest('sites'),
  Import: () => ({ kind: 'people' }),
};

const addressOf = async ({ name, pattern }, person) => {
  const required = pattern.replace(/\/:\w+\?/g, '');
  if (!required.includes(':')) return `/app/${required}`;
  if (!SAMPLES[name]) throw new Error(`Add a sample for the screen ${name}`);
  const sample = await SAMPLES[name](person);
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
