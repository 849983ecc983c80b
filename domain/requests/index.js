import { createRequest, markAbsent } from './filing.js';
import { amendRequest, commentOnRequest, moveRequest } from './processing.js';
import { requests } from './requests.js';

export const entities = [requests];

export const commands = [
  createRequest,
  markAbsent,
  moveRequest,
  amendRequest,
  commentOnRequest,
];
