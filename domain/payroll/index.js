import { approvePayroll, payrollApprovals } from './approvals.js';
import { closePayroll, payrollPeriods, reopenPayroll } from './periods.js';

export const entities = [payrollPeriods, payrollApprovals];

export const commands = [approvePayroll, closePayroll, reopenPayroll];
