import { executeCommand } from '@tidyround/domain/commands/executeCommand';
import { createAssignment } from '@tidyround/domain/planning/assignments';
import { editAssignment } from '@tidyround/domain/planning/editAssignment';
import { expandVisits } from '@tidyround/domain/planning/visits';
import { createOverlay } from '@tidyround/domain/records/overlay';
import { readSnapshot } from '@tidyround/domain/records/snapshot';
import { buildWrite } from '@tidyround/domain/records/write';
import { randomUUID } from 'node:crypto';

/** A manager who runs commands in memory at 05:00 UTC on `today`, with one site and one agent. */
export const createPlanner = today => {
  const { records, stage } = createOverlay(readSnapshot({}));
  const [siteId, agentId] = [randomUUID(), randomUUID()];
  const actor = { id: randomUUID(), role: 'manager', active: true };
  const context = {
    records,
    actor,
    timeZone: 'UTC',
    now: `${today}T05:00:00.000Z`,
  };
  const place = { id: siteId, siteId };
  const users = [{ id: agentId, role: 'agent', active: true }];
  stage({ save: { users, sites: [place], sectors: [place] } });

  const run = (command, fields) => {
    const body = { id: randomUUID(), ...fields };
    stage(executeCommand(buildWrite(command, body.id, body), context));
    return body.id;
  };

  return {
    context,
    siteId,
    agentId,
    stage,
    run,
    plan: fields =>
      run(createAssignment, {
        siteId,
        sectorId: siteId,
        agentIds: [agentId],
        date: today,
        start: '08:00',
        end: '10:00',
        ...fields,
      }),
    edit: (id, scope, on, fields) =>
      run(editAssignment, { id, scope, on, newId: randomUUID(), ...fields }),
    listDates: (from, to) =>
      expandVisits(records.all('assignments'), from, to).map(
        ({ date }) => date,
      ),
  };
};
