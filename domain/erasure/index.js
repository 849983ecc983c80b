import {
  completeDeletion,
  deletionRequests,
  requestDeletion,
  withdrawDeletion,
} from './deletionRequests.js';

export const entities = [deletionRequests];

export const commands = [requestDeletion, withdrawDeletion, completeDeletion];
