import { Refusal } from '@tidyround/domain/records/refusal';

const UNIQUE_VIOLATION = '23505';
const INSUFFICIENT_PRIVILEGE = '42501';

// Lost connections, full disks, lock time-outs and shutdowns.
const TRANSIENT_CODES = /^(08|40|53|55P03|57|25P03|E[A-Z_]+$)/;
// pg reports its own connection faults with no code.
const TRANSIENT_MESSAGES =
  /^Connection terminated|connection error|trying to connect/;

export const isQueryTimeout = error => error?.message === 'Query read timeout';

/** What a caller is told of any error. */
export const toRefusal = error => {
  if (error instanceof Refusal) return error;
  if (error.code === INSUFFICIENT_PRIVILEGE) return new Refusal('forbidden');

  // A unique constraint named `<field>_taken` is a rule about that field.
  const [, field] = /^(\w+)_taken$/.exec(error.constraint) ?? [];
  if (error.code === UNIQUE_VIOLATION && field) {
    return new Refusal('invalid', { fields: { [field]: 'taken' } });
  }

  const isTransient =
    TRANSIENT_CODES.test(error.code) ||
    TRANSIENT_MESSAGES.test(error.message) ||
    isQueryTimeout(error);
  return new Refusal(isTransient ? 'unavailable' : 'server_error');
};
