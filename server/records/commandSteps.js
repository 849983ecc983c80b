import { completeDeletion } from '@tidyround/domain/erasure/deletionRequests';
import { editUser, inviteUser } from '@tidyround/domain/people/users';
import { flushAccountLog } from '../auth/accountLog.js';
import { issueInvitation } from '../auth/invitations.js';
import { eraseFiles } from '../erasure/eraseFiles.js';

/**
 * By command name, the part of a command that only the server can do.
 * `step(serverContext, record)` runs after the commit that saved the command's
 * record, and not for a retry. It may return more fields for the response.
 */
const AFTER_COMMIT_STEPS = {
  [inviteUser.name]: issueInvitation,
  [editUser.name]: flushAccountLog,
  [completeDeletion.name]: async context => {
    await flushAccountLog(context);
    await eraseFiles(context);
  },
};

/** Takes one result of `store.write`, and returns the `{ status, body }` to send. */
export const runAfterCommitStep = async (
  context,
  { status, body, outcome },
) => {
  const step = outcome && AFTER_COMMIT_STEPS[outcome.command];
  const record =
    step && outcome.save[outcome.entity]?.find(({ id }) => id === outcome.id);
  if (!record) return { status, body };
  return { status, body: { ...body, ...(await step(context, record)) } };
};
