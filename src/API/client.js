import { Refusal, isRefusalCode } from '@tidyround/domain/records/refusal';
import { buildErrorResponse } from './answers.js';

const TIMEOUT_MS = 40_000;

/** Anything but our server's own answer: no signal, a time-out, a Wi-Fi login page. */
export class NetworkFault extends Error {
  code = 'unreachable';
}

const refusalIn = ({ status, data }) => {
  const { error, current } = buildErrorResponse.safeParse(data).data ?? {};
  if (!error || !isRefusalCode(error.code)) return undefined;
  const refusal = new Refusal(error.code, { ...error, current });
  return refusal.status === status ? refusal : undefined;
};

// Hermes has no TextDecoder, and only the ASCII codes in here are read.
const jsonOfBytes = bytes =>
  JSON.parse(String.fromCharCode(...new Uint8Array(bytes)));

const fileIn = (response, fileType) => {
  const { status, headers, data } = response;
  const type = headers['content-type'] ?? '';
  if (status === 200 && type.startsWith(fileType)) return data;
  const isJson = type.startsWith('application/json');
  throw (
    (isJson && refusalIn({ status, data: jsonOfBytes(data) })) ||
    new NetworkFault()
  );
};

const parseResponse = (response, schema) => {
  const { status, data } = response;
  // A proxy with no route to the server can respond 200 with an empty body.
  const isSuccess = data ? status < 300 : status === 204;
  const parsed = schema.safeParse(data);
  if (isSuccess && parsed.success) return parsed.data;
  throw refusalIn(response) ?? new NetworkFault();
};

/**
 * Calls the server. It gives JSON that fits the `answer` schema, or the bytes of
 * a `fileType`, and throws either a Refusal or a NetworkFault.
 */
export const createClient =
  (http, baseURL) =>
  async ({
    method = 'GET',
    path,
    body,
    token,
    key,
    answer,
    fileType,
    ...options
  }) => {
    const response = await http
      .request({
        baseURL,
        method,
        url: path,
        data: body,
        headers: {
          Authorization: token && `Bearer ${token}`,
          'Idempotency-Key': key,
        },
        responseType: fileType ? 'arraybuffer' : 'json',
        timeout: TIMEOUT_MS,
        validateStatus: null,
        ...options,
      })
      .catch(() => {
        throw new NetworkFault();
      });
    return fileType
      ? fileIn(response, fileType)
      : parseResponse(response, answer);
  };
