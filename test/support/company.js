import argon2 from 'argon2';
import { randomBytes, randomUUID } from 'node:crypto';
import { storePassword } from '../../server/auth/accounts.js';
import { createOrganization } from '../../server/auth/createOrganization.js';
import { openSignIn } from '../../server/auth/tokens.js';
import { asOwner } from '../../server/db/transaction.js';
import { serverCaller } from '../../server/records/store.js';
import { accepted, clientFor } from './client.js';
import { TODAY } from './server.js';

export const PASSWORD = randomBytes(9).toString('base64url');

export const TIME_ZONE = 'Europe/Paris';

// A hash carries its own cost, so this one makes each sign-in cheap to verify.
const passwordHash = argon2.hash(PASSWORD, {
  memoryCost: 1024,
  timeCost: 1,
  parallelism: 1,
});

const issueTokens = async (context, { id, orgId }) =>
  openSignIn(context, { id, orgId, passwordHash: await passwordHash });

/** Gives the API `client` of a person new tokens, after their sign-in has ended. */
export const signInAgain = async (context, client) => {
  Object.assign(client.tokens, await issueTokens(context, client));
};

/** Sets PASSWORD as the chosen password of `users`, and returns their clients. */
const signInAll = async (server, users) => {
  const { context } = server;
  const hash = await passwordHash;
  const caller = serverCaller({ id: users[0].orgId, timeZone: TIME_ZONE });
  await context.store.transact(caller, async unitOfWork => {
    const { db, now, getRecords, saveRecord } = unitOfWork;
    const userIds = users.map(({ id }) => id);
    for (const user of (await getRecords('users', userIds)).values())
      await saveRecord('users', { ...user, mustChangePassword: false });
    await asOwner(db, async () => {
      for (const user of users) await storePassword(db, user, { hash, now });
    });
  });

  const clients = [];
  for (const user of users) {
    const tokens = await issueTokens(context, user);
    clients.push(clientFor(server, { user, ...tokens }));
  }
  return clients;
};

/** Creates each `[entity, fields]` in one transaction, and returns the records. */
const createRecords = async ({ context }, actor, entries) => {
  const results = await context.store.write(
    { actor, reach: [actor.id], timeZone: TIME_ZONE },
    entries.map(([entity, fields]) => ({
      method: 'POST',
      path: `/${entity}`,
      body: { id: randomUUID(), ...fields },
    })),
  );
  // As over HTTP, which leaves out undefined fields.
  return Promise.all(JSON.parse(JSON.stringify(results)).map(accepted));
};

const createSuffix = () => randomBytes(4).toString('hex');

/** Creates an empty organisation, and returns its manager. */
const createEmptyOrganization = async ({ context }, suffix) => {
  const { orgId, userId, login } = await createOrganization(
    context,
    {
      name: 'Brightside Cleaning',
      timeZone: TIME_ZONE,
      login: `elise.${suffix}`,
      displayName: 'Elise Novak',
    },
    { password: PASSWORD, hash: await passwordHash },
  );
  return { id: userId, orgId, login, role: 'manager', locale: 'en' };
};

/** Creates an empty organisation, and returns the client of its manager. */
export const createFirstManager = async server => {
  const user = await createEmptyOrganization(server, createSuffix());
  const [manager] = await signInAll(server, [user]);
  return manager;
};

/**
 * An organisation in Paris. `supervisor` leads `agent` and `colleague` in the
 * North team; `otherSupervisor` leads `outsider` in the South team.
 */
export const createCompany = async server => {
  const suffix = createSuffix();
  const actor = await createEmptyOrganization(server, suffix);
  const buildUser = (displayName, role, fields) => {
    const login = `${displayName.split(' ')[0]}.${suffix}`;
    return ['users', { login, displayName, role, ...fields }];
  };
  const hire = async (...details) => {
    const users = await createRecords(server, actor, [buildUser(...details)]);
    const [client] = await signInAll(server, users);
    return client;
  };

  const [karimId, sofiaId, northId, southId, siteId] = Array.from(
    { length: 5 },
    () => randomUUID(),
  );
  const tasks = [
    'Empty the bins',
    'Wipe desks and handles',
    'Vacuum the carpets',
  ];
  // prettier-ignore
  const [karim, sofia, north, south, awa, jo, tom, site, sector] =
    await createRecords(server, actor, [
      buildUser('Karim Meunier', 'supervisor', { id: karimId, phone: '06 39 98 00 01' }),
      buildUser('Sofia Rossi', 'supervisor', { id: sofiaId, phone: '06 39 98 00 02' }),
      ['teams', { id: northId, name: 'North team', supervisorId: karimId }],
      ['teams', { id: southId, name: 'South team', supervisorId: sofiaId }],
      buildUser('Awa Diallo', 'agent', { teamId: northId, phone: '06 39 98 00 03' }),
      buildUser('Jo Okafor', 'agent', { teamId: northId, phone: '06 39 98 00 04' }),
      buildUser('Tom Baker', 'agent', { teamId: southId, phone: '06 39 98 00 05' }),
      ['sites', { id: siteId, name: 'Harbour Point', addressText: '14 Quay Street' }],
      ['sectors', { siteId, name: 'Floor 2 offices', tasks }],
    ]);
  const [manager, supervisor, otherSupervisor, agent, colleague, outsider] =
    await signInAll(server, [actor, karim, sofia, awa, jo, tom]);
  const place = { siteId: site.id, sectorId: sector.id };

  return {
    ...{
      orgId: actor.orgId,
      manager,
      supervisor,
      otherSupervisor,
      agent,
      colleague,
      outsider,
    },
    ...{ north, south, site, sector, place, hire },

    /** Plans `agent` at the site today from 08:00 to 10:00, unless `fields` differ. */
    plan: (fields, planner = supervisor) =>
      planner.create('assignments', {
        ...place,
        agentIds: [agent.id],
        date: TODAY,
        start: '08:00',
        end: '10:00',
        ...fields,
      }),
  };
};
