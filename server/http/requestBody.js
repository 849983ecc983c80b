import { parse } from '@tidyround/domain/records/fields';
import { Refusal, refuseFields } from '@tidyround/domain/records/refusal';
import { z } from 'zod';
import { createJsonReader } from './jsonBody.js';
import { createMultipartReader } from './multipartBody.js';

/** Schema fields that a body may carry, and that its route has no use for. */
export const ignoreFields = names =>
  Object.fromEntries(names.map(name => [name, z.unknown().optional()]));

// A client may send its own `id` and `updatedAt` with every write.
const WRITE_FIELDS = ignoreFields(['id', 'updatedAt']);

const hasBody = req =>
  req.get('Transfer-Encoding') !== undefined ||
  Number(req.get('Content-Length')) > 0;

const getMaxJsonBytes = ({ isPublic, allowsTemporaryPassword }) =>
  isPublic || allowsTemporaryPassword ? 4 * 1024 : 4 * 1024 * 1024;

/** Returns a function that gives a request's fields, parsed by the route's `body`. */
export const createBodyReader = (route, { reserveBody }) => {
  const { body: fields, hasCommandBody, maxFileBytes } = route;
  const schema = z.strictObject({ ...WRITE_FIELDS, ...fields });
  const mediaType = maxFileBytes ? 'multipart/form-data' : 'application/json';
  const maxBytes = maxFileBytes ?? getMaxJsonBytes(route);
  const readContent = maxFileBytes
    ? createMultipartReader(route)
    : createJsonReader(maxBytes);

  return async (req, res) => {
    if (hasBody(req) && !req.is(mediaType)) {
      throw new Refusal('unsupported_media_type');
    }
    if (hasBody(req) && req.caller) reserveBody(req, maxBytes);
    const content = await readContent(req, res);
    // The parser skips the body once the connection has closed. A write must not
    // run without it, which would use up its idempotency key.
    refuseFields({ body: hasBody(req) && content === undefined && 'invalid' });
    const body = content ?? {};
    return hasCommandBody ? body : parse(schema, body);
  };
};
