import pino from 'pino';

// PostgreSQL's `detail` quotes the row at fault, so only these parts are logged.
const err = ({ name, code, constraint, stack }) => ({
  name,
  code,
  constraint,
  stack,
});

export const createLog = (destination = pino.destination(2)) =>
  pino({ serializers: { err } }, destination);
