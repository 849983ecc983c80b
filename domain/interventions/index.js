import { createAdHoc, editIntervention } from './adHoc.js';
import { addHours, correctHours } from './corrections.js';
import { interventions } from './interventions.js';
import { startVisit } from './startVisit.js';
import { changeStatus } from './status.js';
import { tickTasks } from './tasks.js';
import { workTimes } from './workTimes.js';

export const entities = [interventions, workTimes];

export const commands = [
  startVisit,
  createAdHoc,
  changeStatus,
  tickTasks,
  editIntervention,
  addHours,
  correctHours,
];
