import { z } from 'zod';
import { managersOnly } from '../people/roles.js';
import { audienceOf } from '../records/audience.js';
import { date, someOf, uuid } from '../records/fields.js';
import { refuseFields } from '../records/refusal.js';
import { WEEK_MINUTES, mondayOf } from '../time/dates.js';
import { buildContractEffects, findLatestStarted } from './inForce.js';

export const workContracts = {
  name: 'work-contracts',
  audience: ({ userId }) => audienceOf(userId),
  filters: ['userId'],
};

const fields = { from: date, weeklyMin: z.int().min(0).max(WEEK_MINUTES) };

/**
 * The weekly minutes of the contract of `userId` for the week of `day`, which is
 * the one in force on its Monday. It is null without a contract.
 */
export const getContractMin = (records, userId, day) =>
  findLatestStarted(
    records.where(workContracts.name, { userId }),
    mondayOf(day),
  )?.weeklyMin ?? null;

const saveContract = ({ records, record, input }) => {
  const contract = { ...record, ...input };
  const { userId } = contract;
  const siblings = records.where(workContracts.name, { userId });
  refuseFields({ userId: !records.get('users', userId) && 'unknown' });
  return buildContractEffects(workContracts.name, contract, siblings);
};

export const createWorkContract = {
  name: 'createWorkContract',
  method: 'POST',
  entity: workContracts.name,
  schema: z.object({ id: uuid, userId: uuid, ...fields }),
  allows: managersOnly,
  apply: saveContract,
};

export const editWorkContract = {
  name: 'editWorkContract',
  method: 'PATCH',
  entity: workContracts.name,
  schema: someOf(fields),
  allows: managersOnly,
  apply: saveContract,
};

export const deleteWorkContract = {
  name: 'deleteWorkContract',
  method: 'DELETE',
  entity: workContracts.name,
  schema: z.object({}),
  skipsConflictCheck: true,
  allows: managersOnly,
  apply: ({ id }) => ({ remove: { [workContracts.name]: [id] } }),
};
