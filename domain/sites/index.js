import { createSector, editSector, sectors } from './sectors.js';
import { createSite, editSite, sites } from './sites.js';

export const entities = [sites, sectors];

export const commands = [createSite, editSite, createSector, editSector];
