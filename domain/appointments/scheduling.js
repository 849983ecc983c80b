import { z } from 'zod';
import { leadsNamedAgent } from '../people/ledAgent.js';
import { requireNotErased } from '../people/users.js';
import { checks } from '../quality/checks.js';
import {
  instant,
  optionalText,
  someOf,
  uuid,
  withDefaults,
} from '../records/fields.js';
import { hasChanged } from '../records/hasChanged.js';
import { linkProblem } from '../records/links.js';
import { refuseFields } from '../records/refusal.js';
import {
  appointments,
  refuseUnlessScheduled,
  buildAgentNotice,
} from './appointments.js';
import { SLOT_FIELDS, saveChange } from './changeNotices.js';
import { resultFields, withResults } from './followUp.js';
import { canManageAppointment } from './permissions.js';

export const APPOINTMENT_TYPES = ['interview', 'training', 'review'];
export const DEFAULT_MINUTES = 30;
export const NOTES_LENGTH = 1000;

const fields = {
  at: instant,
  durationMin: z.int().min(5).max(720),
  type: z.enum(APPOINTMENT_TYPES),
  place: optionalText(300),
  notes: optionalText(NOTES_LENGTH),
};

const links = { checkId: uuid.nullable(), previousId: uuid.nullable() };

const UNANSWERED = { confirmed: false, timeRequest: null, timeReply: null };

export const createAppointment = {
  name: 'createAppointment',
  method: 'POST',
  entity: 'appointments',
  schema: withDefaults(
    { id: uuid, agentId: uuid, ...fields, ...links },
    {
      durationMin: DEFAULT_MINUTES,
      place: null,
      notes: null,
      checkId: null,
      previousId: null,
    },
  ),
  sourceLinks: Object.keys(links),
  allows: context =>
    leadsNamedAgent(context) &&
    requireNotErased(context.records.get('users', context.input.agentId)),
  apply: context => {
    const { actor, input } = context;
    refuseFields({
      checkId: linkProblem(checks, input.checkId, context),
      previousId: linkProblem(appointments, input.previousId, context),
    });

    const appointment = {
      ...input,
      ...UNANSWERED,
      organiserId: actor.id,
      status: 'scheduled',
      outcome: null,
      cancelReason: null,
      followUp: null,
      followUpNotes: [],
      followUpDue: null,
      followUpDone: false,
      remindedFor: null,
    };
    return {
      save: { appointments: [appointment] },
      notices: [buildAgentNotice('new', appointment)],
    };
  },
};

export const editAppointment = {
  name: 'editAppointment',
  method: 'PATCH',
  entity: 'appointments',
  schema: someOf({ ...fields, ...resultFields }),
  allows: canManageAppointment,
  apply: context => {
    const { record } = context;
    const edited = withResults(context);
    if (!hasChanged(record, edited, SLOT_FIELDS)) {
      return saveChange(edited, context);
    }
    refuseUnlessScheduled(record);
    return saveChange({ ...edited, ...UNANSWERED }, context);
  },
};
