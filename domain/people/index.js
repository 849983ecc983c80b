import { editOrganization, organizations } from './organizations.js';
import { createTeam, editTeam, teams } from './teams.js';
import { editUser, inviteUser, users } from './users.js';

export const entities = [organizations, users, teams];

export const commands = [
  editOrganization,
  inviteUser,
  editUser,
  createTeam,
  editTeam,
];
