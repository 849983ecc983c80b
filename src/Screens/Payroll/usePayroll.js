import { useApiQuery } from '../../Hooks/useApiQuery.js';

const PAYROLL_ENTITIES = [
  'work-times',
  'assignments',
  'requests',
  'closures',
  'holidays',
  'users',
  'teams',
  'organizations',
  'work-contracts',
  'payroll-approvals',
  'payroll-periods',
];

/** `GET /payroll`, as `useRemoteQuery` returns it. */
export const usePayroll = (month, userId) =>
  useApiQuery({
    path: '/payroll',
    params: { month, userId },
    entities: PAYROLL_ENTITIES,
  });
