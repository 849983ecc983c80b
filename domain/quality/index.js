import {
  checks,
  createCheck,
  editCheck,
  signCheck,
  voidCheck,
} from './checks.js';
import { siteInspections } from './inspections.js';
import {
  createTemplate,
  deleteTemplate,
  editTemplate,
  templates,
} from './templates.js';

export const entities = [templates, checks, siteInspections];

export const commands = [
  createTemplate,
  editTemplate,
  deleteTemplate,
  createCheck,
  editCheck,
  voidCheck,
  signCheck,
];
