import { checks, createCheck, editCheck, voidCheck } from './checks.js';
import {
  createTemplate,
  deleteTemplate,
  editTemplate,
  templates,
} from './templates.js';

export const entities = [templates, checks];

export const commands = [
  createTemplate,
  editTemplate,
  deleteTemplate,
  createCheck,
  editCheck,
  voidCheck,
];
