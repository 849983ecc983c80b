import {
  createSiteContract,
  deleteSiteContract,
  editSiteContract,
  siteContracts,
} from './siteContracts.js';
import {
  createWorkContract,
  deleteWorkContract,
  editWorkContract,
  workContracts,
} from './workContracts.js';

export const entities = [workContracts, siteContracts];

export const commands = [
  createWorkContract,
  editWorkContract,
  deleteWorkContract,
  createSiteContract,
  editSiteContract,
  deleteSiteContract,
];
