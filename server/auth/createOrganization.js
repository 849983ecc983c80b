import { organizationName } from '@tidyround/domain/people/organizations';
import { parse } from '@tidyround/domain/records/fields';
import { runWrite, signed } from '@tidyround/domain/records/runWrite';
import { timeZoneNamed } from '@tidyround/domain/time/zone';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { asOwner } from '../db/transaction.js';
import { serverCaller } from '../records/store.js';
import { storePassword } from './accounts.js';
import { newTemporaryPassword } from './passwords.js';

const schema = z.object({
  name: organizationName,
  timeZone: z
    .string()
    .refine(timeZoneNamed, 'not_a_time_zone')
    .transform(timeZoneNamed),
});

/** Creates an organisation with its first manager. */
export const createOrganization = async ({ store }, options) => {
  const organization = {
    id: randomUUID(),
    ...parse(schema, options),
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
  const { password, hash } = await newTemporaryPassword();
  const caller = serverCaller(organization);

  return store.transact(caller, async ({ db, now, records, decide, stage }) => {
    const context = { ...caller, records, now, time: now };
    const outcomes = await decide(() => [
      signed({ save: { organizations: [organization] } }, context),
      runWrite({ method: 'POST', path: '/users', body }, context),
    ]);
    outcomes.forEach(stage);

    const user = records.get('users', body.id);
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
