const STATUS_BY_CODE = {
  invalid: 400,
  bad_credentials: 401,
  unauthenticated: 401,
  not_authorised: 403,
  forbidden: 403,
  password_change_required: 403,
  not_found: 404,
  changed: 409,
  too_large: 413,
  unsupported_media_type: 415,
  key_reused: 422,
  too_many_requests: 429,
  server_error: 500,
  unavailable: 503,
};

/**
 * A coded "no". `fields` maps field names to codes, `reason` is a finer code
 * for the message, and `current` is the record that a write lost against.
 */
export class Refusal extends Error {
  constructor(code, { fields, reason, current, retryAfterSeconds } = {}) {
    super(reason ?? code);
    this.code = code;
    this.status = STATUS_BY_CODE[code];
    this.fields = fields;
    this.reason = reason;
    this.current = current;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export const isRefusalCode = code => Object.hasOwn(STATUS_BY_CODE, code);

/** Refuses every field that holds a code: `{ end: isEarly && 'too_early' }`. */
export const refuseFields = problems => {
  const failed = Object.entries(problems).filter(([, code]) => code);
  if (failed.length > 0) {
    throw new Refusal('invalid', { fields: Object.fromEntries(failed) });
  }
};

export const wordRefusal = (t, { code, reason }) =>
  t([`refusals.${reason ?? code}`, `refusals.${code}`]);
