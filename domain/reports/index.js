import { createReport, editReport, reports } from './reports.js';

export const entities = [reports];

export const commands = [createReport, editReport];
