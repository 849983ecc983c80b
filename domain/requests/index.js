import { answerCover, askCover, coverRequests } from './coverRequests.js';
import { createRequest, markAbsent, withdrawRequest } from './filing.js';
import { amendRequest, commentOnRequest, moveRequest } from './processing.js';
import { requests } from './requests.js';

export const entities = [requests, coverRequests];

export const commands = [
  askCover,
  answerCover,
  createRequest,
  markAbsent,
  moveRequest,
  amendRequest,
  commentOnRequest,
  withdrawRequest,
];
