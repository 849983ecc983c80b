import { buildDisabledUser } from '../people/inactivePeriods.js';
import { detachFromTeams, addReassignments } from '../people/leadChanges.js';
import { formerName } from '../people/users.js';
import { isComplaint, withEntry } from '../requests/requests.js';
import { translatorFor } from '../translations/translator.js';

// The role and team stay, so that past work keeps its readers; payroll needs the staff number.
const formerEmployee = (user, { actor, time }) => ({
  ...buildDisabledUser(user, time),
  displayName: formerName(actor.locale),
  login: null,
  phone: null,
  email: null,
  locale: actor.locale,
  pushTokens: [],
  mustChangePassword: false,
  erasedAt: time,
});

// Nobody is left to answer, so what was still open is closed.
const blankRequest = (request, context) => {
  const erasedText = translatorFor(context.actor.locale)('erasure.erasedText');
  const blank = {
    ...request,
    subject: erasedText,
    description: '',
    photoId: null,
    status: 'closed',
    history: request.history.map(entry => ({ ...entry, comment: null })),
  };
  return request.status === 'closed' ? blank : withEntry(blank, context);
};

const blankAppointment = appointment => ({
  ...appointment,
  status: appointment.status === 'done' ? 'done' : 'cancelled',
  place: null,
  notes: null,
  timeRequest: null,
  timeReply: null,
  outcome: null,
  cancelReason: null,
  followUp: null,
  followUpNotes: [],
  followUpDue: null,
});

/**
 * The effects of erasing a person. The transaction that saves them also closes the
 * account and, in `replaceErasedMentions`, replaces the name wherever it was typed.
 */
export const buildErasureEffects = (user, context) => {
  const findUserRecords = (entity, field) =>
    context.records.where(entity, { [field]: user.id });

  const save = {
    users: [formerEmployee(user, context)],
    // A complaint belongs to the client, whoever logged it.
    requests: findUserRecords('requests', 'authorId')
      .filter(request => !isComplaint(request))
      .map(request => blankRequest(request, context)),
    appointments: findUserRecords('appointments', 'agentId').map(
      blankAppointment,
    ),
    teams: detachFromTeams(context.records, user),
  };
  return {
    ...addReassignments(save, [user.id], context),
    remove: {
      preferences: [user.id],
      unavailabilities: findUserRecords('unavailabilities', 'userId').map(
        ({ id }) => id,
      ),
      notifications: findUserRecords('notifications', 'userId').map(
        ({ id }) => id,
      ),
    },
  };
};
