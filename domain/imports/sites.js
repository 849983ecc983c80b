import {
  createSiteInstructions,
  editSiteInstructions,
} from '../planning/siteInstructions.js';
import { createSector, editSector } from '../sites/sectors.js';
import { createSite, editSite } from '../sites/sites.js';
import { TERM_FIELDS, saveSiteTerms } from './contracts.js';
import { createAgreement } from './matching.js';
import { createPlaces } from './places.js';

export const TASK_SEPARATORS = /[\n;؛|]/g;

const parseTasks = text => [
  ...new Set(
    text
      .split(TASK_SEPARATORS)
      .map(task => task.trim())
      .filter(Boolean),
  ),
];

const createRowSaver = context => {
  const { records, create, update } = context;
  const places = createPlaces(records);
  const agree = createAgreement();

  const saveSite = ({ site: name, address, client, instructions }) => {
    const fields = { addressText: address, clientName: client };
    const site =
      places.siteNamed(name) ??
      places.addSite(create(createSite, { name, ...fields }));
    agree(site.id, { address, client, instructions });
    return update(editSite, site, fields);
  };

  const saveSector = (site, { sector: name, tasks: text }) => {
    const tasks = text && parseTasks(text);
    const sector =
      places.sectorNamed(site, name) ??
      places.addSector(create(createSector, { siteId: site.id, name, tasks }));
    agree(sector.id, { tasks });
    update(editSector, sector, { tasks });
  };

  const saveInstructions = ({ id: siteId }, text) => {
    const known = records.get('site-instructions', siteId);
    if (known) update(editSiteInstructions, known, { text });
    else create(createSiteInstructions, { siteId, text });
  };

  return row => {
    const site = saveSite(row);
    const { soldHours, monthlyPrice, hourlyCost } = row;
    saveSector(site, row);
    agree(site.id, { soldHours, monthlyPrice, hourlyCost });
    saveSiteTerms(context, site.id, row);
    if (row.instructions) saveInstructions(site, row.instructions);
  };
};

export const sites = {
  readEntities: ['sites', 'sectors', 'site-instructions', 'site-contracts'],
  mainEntities: ['sites', 'sectors'],
  columnOfField: {
    'sites.name': 'site',
    'sites.addressText': 'address',
    'sites.clientName': 'client',
    'sectors.name': 'sector',
    'site-instructions.text': 'instructions',
    ...Object.fromEntries(
      Object.entries(TERM_FIELDS).map(([column, field]) => [
        `site-contracts.${field}`,
        column,
      ]),
    ),
  },
  createRowSaver,
};
