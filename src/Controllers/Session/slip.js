import { parseSlipCode } from '@tidyround/domain/people/slipCode';
import { Refusal } from '@tidyround/domain/records/refusal';
import { selectIsShared } from '../../Redux/session.js';
import { parseServerAddress } from './serverAddress.js';

/** Returns `{ serverUrl, login, password }` for the scanned `text`, or `{ error }`. */
export const readSlip = ({ services, store, device }, text) => {
  const { address = '', ...credentials } = parseSlipCode(text) ?? {};
  const { scheme, serverUrl } = parseServerAddress(address);
  if (!serverUrl) return { error: 'not_a_slip' };

  // A browser has one server, and so do the users of a shared device.
  const canUseServer =
    serverUrl === device.getSettings().serverUrl ||
    (services.serverSchemes?.includes(scheme) &&
      !selectIsShared(store.getState()));
  return canUseServer
    ? { serverUrl, ...credentials }
    : { error: 'other_server' };
};

/** Signs in with a result of `readSlip`. After a failure the device keeps its earlier server. */
export const signInWithSlip = async (
  { device, signIn },
  { serverUrl, ...credentials },
) => {
  const previousUrl = device.getSettings().serverUrl;
  await device.change({ serverUrl });
  try {
    await signIn(credentials);
  } catch (error) {
    await device.change({ serverUrl: previousUrl });
    const isUsed = error.code === 'bad_credentials' && !error.reason;
    throw isUsed ? new Refusal(error.code, { reason: 'slip_used' }) : error;
  }
};
