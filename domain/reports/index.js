import { createReport, editReport, handleReport, reports } from './reports.js';

export const entities = [reports];

export const commands = [createReport, editReport, handleReport];
