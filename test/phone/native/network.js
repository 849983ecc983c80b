import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

// Node's implementations, captured before React Native's replace them.
const { AbortController, Blob, FormData, fetch } = globalThis;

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

/** The native side of React Native's XMLHttpRequest, and NetInfo. */
export const createNetworkModules = (phone, { emitEvent }) => {
  const abortControllers = new Map();
  let lastRequestId = 0;

  const forwardRequest = async (id, request, signal) => {
    const { method, url, headers, data, responseType } = request;
    const { origin } = new URL(url);
    const serverUrl = phone.serverUrls[origin];
    phone.requestedOrigins.add(origin);
    if (!phone.isOnline || !serverUrl) throw new Error(`No route to ${origin}`);

    const body = await buildRequestBody(data);
    const response = await fetch(url.replace(origin, serverUrl), {
      method,
      headers,
      body,
      signal,
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const encoding = responseType === 'base64' ? 'base64' : 'utf8';
    const responseHeaders = Object.fromEntries(response.headers);
    emitEvent('didReceiveNetworkResponse', [
      id,
      response.status,
      responseHeaders,
      url,
    ]);
    emitEvent('didReceiveNetworkData', [id, bytes.toString(encoding)]);
  };

  const sendRequest = async (id, request) => {
    const controller = new AbortController();
    abortControllers.set(id, controller);
    const errorMessage = await forwardRequest(
      id,
      request,
      controller.signal,
    ).then(
      () => null,
      error => error.message,
    );
    abortControllers.delete(id);
    emitEvent('didCompleteNetworkResponse', [id, errorMessage, false]);
  };

  const sendIosRequest = (request, onRequestId) => {
    lastRequestId += 1;
    onRequestId(lastRequestId);
    sendRequest(lastRequestId, request);
  };

  const sendAndroidRequest = (method, url, id, headers, data, responseType) =>
    sendRequest(id, { method, url, headers, data, responseType });

  const getNetworkState = () => ({
    type: phone.isOnline ? 'cellular' : 'none',
    isConnected: phone.isOnline,
    // iOS does not report reachability, so NetInfo would probe a host for it.
    ...(!phone.isIos && { isInternetReachable: phone.isOnline }),
  });

  phone.abortRequests = () =>
    abortControllers.forEach(controller => controller.abort());

  phone.setOnline = isOnline => {
    phone.isOnline = isOnline;
    phone.abortRequests();
    emitEvent('netInfo.networkStatusDidChange', getNetworkState());
  };

  return {
    Networking: {
      sendRequest: phone.isIos ? sendIosRequest : sendAndroidRequest,
      abortRequest: id => abortControllers.get(id)?.abort(),
    },
    RNCNetInfo: {
      configure: () => {},
      getCurrentState: async () => getNetworkState(),
    },
  };
};
