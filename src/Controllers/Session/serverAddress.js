import { refuseFields } from '@tidyround/domain/records/refusal';
import { createClient } from '../../API/client.js';
import { requestHealth } from '../../API/health.js';

// Any path is dropped, since people paste the browser app's address.
const ADDRESS =
  /^(?:([a-z]+):\/\/)?([a-z\d](?:[a-z\d.-]*[a-z\d])?(?::\d{1,5})?)(?:[/?#]\S*)?$/;

const CHECK_TIMEOUT_MS = 10_000;

export const hostOf = serverUrl => serverUrl.replace('https://', '');

/** Returns `{ scheme, serverUrl }`, with no `serverUrl` if `address` is malformed. */
export const parseServerAddress = address => {
  const [, scheme = 'https', host] =
    address.trim().toLowerCase().match(ADDRESS) ?? [];
  return { scheme, serverUrl: host && `${scheme}://${host}` };
};

/** Makes a typed address the one to sign in at, once our server has answered there. */
export const chooseServer = async ({ services, device }, address) => {
  const { scheme, serverUrl } = parseServerAddress(address);
  refuseFields({
    address:
      (!address.trim() && 'required') ||
      (!serverUrl && 'not_an_address') ||
      (!services.serverSchemes.includes(scheme) && 'not_https'),
  });

  const call = createClient(services, serverUrl);
  await requestHealth(call, { timeout: CHECK_TIMEOUT_MS }).catch(() =>
    refuseFields({ address: 'no_server' }),
  );
  await device.change({ serverUrl });
};
