import * as announcements from '../announcements/index.js';
import * as appointments from '../appointments/index.js';
import * as contracts from '../contracts/index.js';
import * as erasure from '../erasure/index.js';
import * as interventions from '../interventions/index.js';
import * as notifications from '../notifications/index.js';
import * as orders from '../orders/index.js';
import * as payroll from '../payroll/index.js';
import * as people from '../people/index.js';
import * as photos from '../photos/index.js';
import * as planning from '../planning/index.js';
import * as preferences from '../preferences/index.js';
import * as presence from '../presence/index.js';
import * as quality from '../quality/index.js';
import * as reports from '../reports/index.js';
import * as requests from '../requests/index.js';
import * as sharing from '../sharing/index.js';
import * as sites from '../sites/index.js';

const subjects = [
  people,
  preferences,
  sites,
  presence,
  planning,
  interventions,
  reports,
  quality,
  appointments,
  orders,
  requests,
  announcements,
  sharing,
  contracts,
  payroll,
  erasure,
  photos,
  notifications,
];

export const entities = subjects.flatMap(subject => subject.entities);

export const commands = subjects.flatMap(subject => subject.commands);

const entitiesByName = new Map(entities.map(entity => [entity.name, entity]));

export const getEntity = name => entitiesByName.get(name);

export const getCommand = commandName =>
  commands.find(({ name }) => name === commandName);
