import { z } from 'zod';
import { parse } from '../records/fields.js';
import { resolveRoute } from './routing.js';

const anyObject = z.looseObject({});

const AMENDABLE_FIELDS = [
  'assigneeId',
  'outcome',
  'firstDay',
  'lastDay',
  'absenceKind',
  'complainant',
  'siteId',
  'dueOn',
  'subject',
  'description',
  'photoId',
];

/** For each route that several commands share, the command that a body means. */
const SHARED_ROUTES = {
  'POST interventions': body => {
    const isAdHoc =
      body.adHoc || ('siteId' in body && !('assignmentId' in body));
    if (isAdHoc) return 'createAdHoc';
    return body.status === 'cancelled' ? 'cancelVisit' : 'startVisit';
  },

  'PATCH interventions': body => {
    if ('status' in body) return 'changeStatus';
    if ('doneTasks' in body) return 'tickTasks';
    if ('sharedWithClient' in body) return 'shareAdHoc';
    return 'editIntervention';
  },

  'PATCH work-times': body =>
    'reviewed' in body ? 'acceptHours' : 'correctHours',

  'PATCH reports': body => {
    if ('handled' in body) return 'handleReport';
    if ('sharedWithClient' in body) return 'shareReport';
    return 'editReport';
  },

  'PATCH quality-checks': body => {
    if ('voided' in body) return 'voidCheck';
    if ('signature' in body) return 'signCheck';
    if ('sharedWithClient' in body) return 'shareCheck';
    return 'editCheck';
  },

  'PATCH appointments': body => {
    if ('confirmed' in body) return 'confirmAppointment';
    if ('timeRequest' in body) return 'askAnotherTime';
    if ('timeReply' in body) return 'keepAppointmentTime';
    if ('status' in body) return 'closeAppointment';
    if ('followUp' in body) return 'addFollowUp';
    return 'editAppointment';
  },

  'PATCH orders': body =>
    body.status === 'delivered' ? 'deliverOrder' : 'decideOrder',

  'POST requests': body =>
    body.onBehalfOf && body.outcome ? 'markAbsent' : 'createRequest',

  'PATCH requests': body => {
    if ('status' in body) return 'moveRequest';
    if (AMENDABLE_FIELDS.some(name => name in body)) return 'amendRequest';
    if ('sharedWithClient' in body) return 'shareComplaint';
    return 'commentOnRequest';
  },
};

/**
 * Returns the command name for a write that has none: one from a plain REST
 * caller, or from a queue that version 1.0 stored. Throws a Refusal for an
 * unknown route, or a body that is not an object.
 */
export const inferCommandName = write => {
  const { entity, routeCommands } = resolveRoute(write);
  if (routeCommands.length === 1) return routeCommands[0].name;
  const selectName = SHARED_ROUTES[`${write.method} ${entity.name}`];
  return selectName(parse(anyObject, write.body));
};
