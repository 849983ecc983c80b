import { createAdHoc, editIntervention } from './adHoc.js';
import { acceptHours, addHours, correctHours } from './corrections.js';
import { interventions } from './interventions.js';
import { cancelVisit, startVisit } from './startVisit.js';
import { changeStatus } from './status.js';
import { tickTasks } from './tasks.js';
import { workTimes } from './workTimes.js';

export const entities = [interventions, workTimes];

export const commands = [
  startVisit,
  cancelVisit,
  createAdHoc,
  changeStatus,
  tickTasks,
  editIntervention,
  addHours,
  correctHours,
  acceptHours,
];
