import {
  shareAdHoc,
  shareCheck,
  shareComplaint,
  shareReport,
} from './commands.js';

export const entities = [];

export const commands = [shareReport, shareCheck, shareComplaint, shareAdHoc];
