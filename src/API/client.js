import { Refusal, isRefusalCode } from '@tidyround/domain/records/refusal';
import { refusalAnswer } from './answers.js';

const TIMEOUT_MS = 40_000;

const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

/** A request that got no valid response from our server. */
export class NetworkFault extends Error {
  code = 'unreachable';

  /**
   * @param {'no_connection'|'timeout'|'unexpected_response'|'signed_out'} reason
   * @param {{cause?: Error, status?: number}} [details]
   */
  constructor(reason, { cause, status } = {}) {
    super([reason, status, cause?.message].filter(Boolean).join(': '));
    this.reason = reason;
    this.cause = cause;
    // Not `status`, by which callers recognise a Refusal.
    this.responseStatus = status;
  }
}

const parseRefusal = (status, data) => {
  const { error, current } = refusalAnswer.safeParse(data).data ?? {};
  if (!error || !isRefusalCode(error.code)) return undefined;
  const refusal = new Refusal(error.code, { ...error, current });
  return refusal.status === status ? refusal : undefined;
};

const buildResponseError = (status, data, cause) =>
  parseRefusal(status, data) ??
  new NetworkFault('unexpected_response', { status, cause });

// Hermes has no TextDecoder, and only the ASCII codes in here are read.
const parseJsonBytes = bytes =>
  JSON.parse(String.fromCharCode(...new Uint8Array(bytes)));

const parseFileResponse = ({ status, headers, data }, fileType) => {
  const type = headers['content-type'] ?? '';
  if (status === 200 && type.startsWith(fileType)) return data;
  const isJson = type.startsWith('application/json');
  throw buildResponseError(status, isJson ? parseJsonBytes(data) : undefined);
};

const parseJsonResponse = ({ status, data }, schema) => {
  // A proxy with no route to the server can respond 200 with an empty body.
  const isSuccess = data ? status < 300 : status === 204;
  if (!isSuccess) throw buildResponseError(status, data);
  const parsed = schema.safeParse(data);
  if (!parsed.success) throw buildResponseError(status, data, parsed.error);
  return parsed.data;
};

/**
 * Returns a function that sends one request. It resolves with JSON that fits the
 * `answer` schema, or with the bytes of a `fileType`, and rejects with a Refusal
 * or a NetworkFault. A `transport` replaces `http` for that request.
 */
export const createClient =
  ({ http, appVersion }, baseURL) =>
  async ({
    method = 'GET',
    path,
    body,
    token,
    key,
    command,
    answer,
    fileType,
    transport = http,
    ...options
  }) => {
    const response = await transport
      .request({
        baseURL,
        method,
        url: path,
        data: body,
        headers: {
          // Shorter than axios's default, which every idle pull would carry.
          Accept: '*/*',
          Authorization: token && `Bearer ${token}`,
          'Idempotency-Key': key,
          'Tidyround-Command': command,
          'X-App-Version': appVersion,
        },
        responseType: fileType ? 'arraybuffer' : 'json',
        timeout: TIMEOUT_MS,
        validateStatus: null,
        ...options,
      })
      .catch(cause => {
        const isTimeout = TIMEOUT_CODES.includes(cause.code);
        throw new NetworkFault(isTimeout ? 'timeout' : 'no_connection', {
          cause,
        });
      });
    return fileType
      ? parseFileResponse(response, fileType)
      : parseJsonResponse(response, answer);
  };
