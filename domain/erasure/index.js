import {
  completeDeletion,
  deletionRequests,
  requestDeletion,
} from './deletionRequests.js';

export const entities = [deletionRequests];

export const commands = [requestDeletion, completeDeletion];
