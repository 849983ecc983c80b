import { z } from 'zod';

const SLIP_CODE_TYPE = 'tidyround-slip';

const field = z.string().min(1).max(200);

const slipCodeSchema = z.tuple([
  z.literal(SLIP_CODE_TYPE),
  field,
  field,
  field,
]);

/**
 * The text of a login slip's QR code. It is JSON rather than a URL, so no camera
 * app opens it and no server logs its password.
 */
export const formatSlipCode = ({ address, login, temporaryPassword }) =>
  JSON.stringify([SLIP_CODE_TYPE, address, login, temporaryPassword]);

/** Returns `{ address, login, password }`, or null if `text` is another kind of code. */
export const parseSlipCode = text => {
  try {
    const [, address, login, password] = slipCodeSchema.parse(JSON.parse(text));
    return { address, login, password };
  } catch {
    return null;
  }
};
