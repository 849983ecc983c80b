import { isManager } from '@tidyround/domain/people/roles';
import { AdminScreen } from './AdminScreen.js';
import { CatalogueScreen } from './Catalogue/CatalogueScreen.js';
import { ItemFormScreen } from './Catalogue/ItemFormScreen.js';
import { ChecklistFormScreen } from './Checklists/ChecklistFormScreen.js';
import { ChecklistsScreen } from './Checklists/ChecklistsScreen.js';
import { DeleteMyDataScreen } from './Erasure/DeleteMyDataScreen.js';
import { DeletionRequestsScreen } from './Erasure/DeletionRequestsScreen.js';
import { MentionsScreen } from './Erasure/MentionsScreen.js';
import { PersonFormScreen } from './People/PersonFormScreen.js';
import { SectorFormScreen } from './Sites/SectorFormScreen.js';
import { SiteFormScreen } from './Sites/SiteFormScreen.js';
import { TeamFormScreen } from './Teams/TeamFormScreen.js';
import { TeamsScreen } from './Teams/TeamsScreen.js';

const MANAGER_ROUTES = [
  ['Admin', 'admin', () => AdminScreen],
  ['PersonForm', 'admin/people/form', () => PersonFormScreen],
  ['Teams', 'admin/teams', () => TeamsScreen],
  ['TeamForm', 'admin/teams/form', () => TeamFormScreen],
  ['SiteForm', 'admin/sites/form', () => SiteFormScreen],
  ['SectorForm', 'admin/sectors/form', () => SectorFormScreen],
  ['Catalogue', 'admin/catalogue', () => CatalogueScreen],
  ['ItemForm', 'admin/catalogue/form', () => ItemFormScreen],
  ['Checklists', 'admin/checklists', () => ChecklistsScreen],
  ['ChecklistForm', 'admin/checklists/form', () => ChecklistFormScreen],
  ['DeletionRequests', 'admin/deletions', () => DeletionRequestsScreen],
  ['Mentions', 'admin/mentions', () => MentionsScreen],
];

export const adminRoutes = [
  ...MANAGER_ROUTES.map(([name, path, getComponent]) => ({
    name,
    path,
    getComponent,
    isFor: isManager,
  })),
  {
    name: 'DeleteMyData',
    path: 'settings/my-data',
    getComponent: () => DeleteMyDataScreen,
  },
];
