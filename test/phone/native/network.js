import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

// Node's implementation, captured before React Native's replaces it.
const { FormData } = globalThis;

let lastRequestId = 0;

const buildRequestBody = async ({ string, formData }) => {
  if (!formData) return string;
  const form = new FormData();
  for (const { fieldName, string: text, uri, name, type } of formData) {
    if (!uri) {
      form.append(fieldName, text);
      continue;
    }
    if (!type) throw new Error(`FormData file part ${fieldName} has no type`);
    const bytes = await readFile(fileURLToPath(uri));
    form.append(fieldName, new Blob([bytes], { type }), name);
  }
  return form;
};

/** Sends a request to the test server that stands for the origin of `url`. */
export const forwardRequest = async (phone, url, options) => {
  const { origin } = new URL(url);
  const serverUrl = phone.serverUrls[origin];
  phone.requestedOrigins.add(origin);
  if (!phone.isOnline || !serverUrl) throw new Error(`No route to ${origin}`);

  const response = await fetch(url.replace(origin, serverUrl), options);
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    bytes: Buffer.from(await response.arrayBuffer()),
  };
};

/** The native side of React Native's XMLHttpRequest, and NetInfo. */
export const createNetworkModules = (phone, { emitEvent, runTask }) => {
  const receiveResponse = async (id, request) => {
    const { method, url, headers, data, responseType } = request;
    const body = await buildRequestBody(data);
    const response = await forwardRequest(phone, url, {
      method,
      headers,
      body,
    });
    const encoding = responseType === 'base64' ? 'base64' : 'utf8';
    emitEvent('didReceiveNetworkResponse', [
      id,
      response.status,
      response.headers,
      url,
    ]);
    emitEvent('didReceiveNetworkData', [id, response.bytes.toString(encoding)]);
  };

  const completeRequest = async (id, request) => {
    const errorMessage = await receiveResponse(id, request).then(
      () => null,
      error => error.message,
    );
    emitEvent('didCompleteNetworkResponse', [id, errorMessage, false]);
  };

  // A long poll waits here, on the fake clock, rather than in the server, on the real one.
  const sendRequest = (id, request) => {
    const url = new URL(request.url);
    const waitSeconds = url.searchParams.get('wait');
    if (!waitSeconds || !phone.isOnline) return completeRequest(id, request);

    url.searchParams.delete('wait');
    const endLongPoll = () => {
      if (phone.longPolls.delete(id))
        runTask(() => completeRequest(id, { ...request, url: url.href }));
    };
    phone.longPolls.set(id, endLongPoll);
    setTimeout(endLongPoll, waitSeconds * 1000);
    return undefined;
  };

  const sendIosRequest = (request, onRequestId) => {
    lastRequestId += 1;
    onRequestId(lastRequestId);
    return sendRequest(lastRequestId, request);
  };

  const sendAndroidRequest = (method, url, id, headers, data, responseType) =>
    sendRequest(id, { method, url, headers, data, responseType });

  const getNetworkState = () => ({
    type: phone.isOnline ? 'cellular' : 'none',
    isConnected: phone.isOnline,
    // iOS does not report reachability, so NetInfo would probe a host for it.
    ...(!phone.isIos && { isInternetReachable: phone.isOnline }),
  });

  phone.setOnline = isOnline => {
    phone.isOnline = isOnline;
    phone.endLongPolls();
    emitEvent('netInfo.networkStatusDidChange', getNetworkState());
  };

  return {
    Networking: {
      sendRequest: phone.isIos ? sendIosRequest : sendAndroidRequest,
      abortRequest: id => phone.longPolls.delete(id),
    },
    RNCNetInfo: {
      configure: () => {},
      getCurrentState: getNetworkState,
    },
  };
};
