import { z } from 'zod';
import { requiredText } from '../records/fields.js';
import { refuseFields } from '../records/refusal.js';
import { scoreOf } from './score.js';
import { MAX_PATH_LENGTH, isDrawablePath } from './signaturePath.js';
import { getSignedContent } from './signedVersion.js';

const SIGNER_NAME_LENGTH = 120;

export const signatureField = z.object({
  name: requiredText(SIGNER_NAME_LENGTH),
  path: z.string().optional(),
  declined: z.literal(true).optional(),
});

const getSignatureProblem = ({ path, declined }) => {
  if (declined) return path !== undefined && 'signed_and_declined';
  if (!path) return 'not_drawn';
  if (path.length > MAX_PATH_LENGTH) return 'too_detailed';
  return !isDrawablePath(path) && 'not_a_drawing';
};

/** Returns the stored form of `context.input.signature`, given to `content`. */
export const buildSignature = (content, { input, actor, key, time }) => {
  const problem = getSignatureProblem(input.signature);
  refuseFields({ signature: problem, 'signature.path': problem });
  return {
    ...input.signature,
    id: key,
    at: time,
    by: actor.id,
    version: { ...getSignedContent(content), score: scoreOf(content.items) },
  };
};
