import { findOrderProblem } from '@tidyround/domain/payroll/closingOrder';
import { isLead, isManager } from '@tidyround/domain/people/roles';
import { uuid } from '@tidyround/domain/records/fields';
import { monthField } from '@tidyround/domain/time/months';
import { countMonth } from './countMonth.js';
import { loadReferenceRecords, saveSnapshot } from './queries.js';

// The two loaders get bodies that are not parsed yet, and that name one month.
// They return nothing for a write that its command will refuse in any case.

// Commands run on the main thread, which must keep serving other organisations.
const PEOPLE_PER_BATCH = 25;

const countInBatches = (unitOfWork, request, records) =>
  countMonth(
    unitOfWork,
    { ...request, now: unitOfWork.now, batchSize: PEOPLE_PER_BATCH },
    records,
  );

const parseMonth = ([body]) => monthField.safeParse(body?.month).data;

export const loadFiguresToApprove = async (unitOfWork, caller, bodies) => {
  const month = parseMonth(bodies);
  if (!month || !isLead(caller.actor)) return undefined;
  const records = await loadReferenceRecords(unitOfWork, caller.actor.orgId);
  const namedIds = bodies.map(body => uuid.safeParse(body.userId).data);
  const userIds = [...new Set(namedIds)].filter(id => records.get('users', id));
  return countInBatches(unitOfWork, { caller, month, userIds }, records);
};

export const loadFiguresToClose = async (unitOfWork, caller, bodies) => {
  const month = parseMonth(bodies);
  if (!month || !isManager(caller.actor)) return undefined;
  const records = await loadReferenceRecords(unitOfWork, caller.actor.orgId);
  if (findOrderProblem(records.all('payroll-periods'), month)) return undefined;

  const userIds = records.all('users').map(({ id }) => id);
  const request = { caller, month, userIds, isEveryone: true };
  const figures = await countInBatches(unitOfWork, request, records);
  const lines = figures.lines.filter(({ isListed }) => isListed);
  return { ...figures, month, lines };
};

export const freezeFigures = ({ db }, caller, figures) =>
  saveSnapshot(db, caller.actor.orgId, figures.month, figures);
