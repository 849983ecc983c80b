import { executeCommand } from '@tidyround/domain/commands/executeCommand';
import {
  DEFAULT_SETTINGS,
  organizationName,
} from '@tidyround/domain/people/organizations';
import { inviteUser } from '@tidyround/domain/people/users';
import { parse } from '@tidyround/domain/records/fields';
import { buildWrite } from '@tidyround/domain/records/write';
import { findZoneName } from '@tidyround/domain/time/zoneData';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { asOwner } from '../db/transaction.js';
import { serverCaller } from '../records/store.js';
import { storePassword } from './accounts.js';
import { createTemporaryPassword } from './passwords.js';

const schema = z.object({
  name: organizationName,
  timeZone: z
    .string()
    .refine(findZoneName, 'not_a_time_zone')
    .transform(findZoneName),
});

/**
 * Creates an organisation with its first manager. `credentials` are the `password`
 * and `hash` of their temporary password, which is random by default.
 */
export const createOrganization = async ({ store }, options, credentials) => {
  const organization = {
    id: randomUUID(),
    ...parse(schema, options),
    ...DEFAULT_SETTINGS,
    active: true,
  };
  const { login, displayName, locale } = options;
  const body = {
    id: randomUUID(),
    login,
    displayName,
    locale,
    role: 'manager',
  };
  const { password, hash } = credentials ?? (await createTemporaryPassword());
  const caller = serverCaller(organization);

  return store.transact(caller, async unitOfWork => {
    const { db, now, getRecord, runWithRecords, saveRecord, stage } =
      unitOfWork;
    await saveRecord('organizations', organization);
    const invitation = buildWrite(inviteUser, body.id, body);
    const outcome = await runWithRecords(records =>
      executeCommand(invitation, { ...caller, records, now }),
    );
    stage(outcome);

    const user = await getRecord('users', body.id);
    await asOwner(db, () =>
      storePassword(db, user, { hash, isTemporary: true, now }),
    );
    return {
      orgId: organization.id,
      userId: user.id,
      login: user.login,
      temporaryPassword: password,
    };
  });
};
