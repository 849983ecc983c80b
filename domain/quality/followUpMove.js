import { closeAppointment } from '../appointments/followUp.js';
import { createAppointment } from '../appointments/scheduling.js';
import { editIntervention } from '../interventions/adHoc.js';

const listFormerAgentIds = ({ agentId, history }) =>
  history
    .flatMap(({ changes }) => changes.agentId?.from ?? [])
    .filter(formerId => formerId !== agentId);

/** Returns the unstarted `reworks` and scheduled `appointments` that are still a former agent's. */
const findStaleFollowUps = (records, check) => {
  const formerIds = listFormerAgentIds(check);
  return {
    reworks: records
      .where('interventions', { checkId: check.id, status: 'planned' })
      .filter(({ agentIds }) => agentIds.some(id => formerIds.includes(id))),
    appointments: records
      .where('appointments', { checkId: check.id, status: 'scheduled' })
      .filter(({ agentId }) => formerIds.includes(agentId)),
  };
};

const buildReworkStep = ({ id, agentIds }, check) => {
  const formerIds = listFormerAgentIds(check);
  const keptIds = agentIds.filter(agentId => !formerIds.includes(agentId));
  return [
    editIntervention,
    {
      id,
      agentIds: [...new Set([...keptIds, check.agentId])],
      base: { agentIds },
    },
  ];
};

// An appointment holds its agent's answers and follow-up notes, so it is booked anew.
const buildAppointmentSteps = (appointment, check) => {
  const { id, at, durationMin, type, place, notes } = appointment;
  const { id: checkId, agentId } = check;
  return [
    [closeAppointment, { id, status: 'cancelled' }],
    [
      createAppointment,
      { agentId, checkId, at, durationMin, type, place, notes },
    ],
  ];
};

/** Returns the `[command, fields]` steps that give the stale follow-ups to the check's agent. */
export const buildFollowUpMove = (records, check) => {
  const { reworks, appointments } = findStaleFollowUps(records, check);
  return [
    ...reworks.map(rework => buildReworkStep(rework, check)),
    ...appointments.flatMap(appointment =>
      buildAppointmentSteps(appointment, check),
    ),
  ];
};
