import pino from 'pino';

// PostgreSQL's `detail` quotes the row at fault, so only these parts are logged.
const err = ({ name, code, constraint, stack }) => ({
  name,
  code,
  constraint,
  stack,
});

// Writes to stderr are synchronous, so a killed process loses no log line.
export const createLog = (
  destination = pino.destination({ dest: 2, sync: true }),
) => pino({ serializers: { err } }, destination);
