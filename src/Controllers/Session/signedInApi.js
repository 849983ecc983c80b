import { NetworkFault, createClient } from '../../API/client.js';

const ENDS_SIGN_IN = [
  'unauthenticated',
  'not_authorised',
  'password_change_required',
];

// A pull that waits on a refreshed token can still lose it to a change of password.
const MAX_REFRESH_COUNT = 2;

/** The client for one account. Once `signal` aborts it sends and delivers nothing. */
export const createSignedInApi = ({
  services,
  tokenStore,
  account,
  signal,
  onEnded,
}) => {
  const call = createClient(services, account.serverUrl);
  let accessToken;

  const send = async (request, token) => {
    if (signal.aborted) throw new NetworkFault('signed_out');
    const response = await call({ signal, ...request, token });
    if (signal.aborted) throw new NetworkFault('signed_out');
    return response;
  };

  const sendOrRefresh = async (request, refreshesLeft = MAX_REFRESH_COUNT) => {
    const token = (accessToken ??= (await tokenStore.getTokens(account))
      .accessToken);
    const { replacesTokens, ...sent } = request;
    try {
      return await (replacesTokens
        ? tokenStore.exchange(account, () => send(sent, token))
        : send(sent, token));
    } catch (error) {
      if (error.code !== 'unauthenticated' || refreshesLeft === 0) throw error;
      ({ accessToken } = await tokenStore.refresh(account, token, signal));
      return sendOrRefresh(request, refreshesLeft - 1);
    }
  };

  return request =>
    sendOrRefresh(request).catch(error => {
      if (!ENDS_SIGN_IN.includes(error.code)) throw error;
      if (!signal.aborted) onEnded(error.code);
      // The account was refused, not the request: no write may be dropped for it.
      throw new NetworkFault('signed_out', { cause: error });
    });
};
