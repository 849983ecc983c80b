import { randomBytes } from 'node:crypto';
import { setPassword } from '../../server/auth/accounts.js';
import { createOrganization } from '../../server/auth/createOrganization.js';
import { hashPassword } from '../../server/auth/passwords.js';
import { openSignIn } from '../../server/auth/tokens.js';
import { serverCaller } from '../../server/records/store.js';
import { accepted, clientFor } from './client.js';
import { TODAY } from './server.js';

export const PASSWORD = randomBytes(9).toString('base64url');

export const TIME_ZONE = 'Europe/Paris';
let hashing;

// Skips the first-password step, whose hashing would be most of a test's time.
const signIn = async (server, user) => {
  const { context } = server;
  const hash = await (hashing ??= hashPassword(PASSWORD));
  const caller = serverCaller({ id: user.orgId, timeZone: TIME_ZONE });
  await setPassword(context, caller, user.id, { hash, isTemporary: false });
  const tokens = await openSignIn(context, { ...user, passwordHash: hash });
  return clientFor(server, { user, ...tokens });
};

/** Gives the API `client` of a person new tokens, after their sign-in has ended. */
export const signInAgain = async (context, client) => {
  const account = { ...client, passwordHash: await hashing };
  Object.assign(client.tokens, await openSignIn(context, account));
};

const createSuffix = () => randomBytes(4).toString('hex');

/** Creates an empty organisation, and returns the client of its manager. */
export const createFirstManager = async (server, suffix = createSuffix()) => {
  const { orgId, userId, login } = await createOrganization(server.context, {
    name: 'Brightside Cleaning',
    timeZone: TIME_ZONE,
    login: `elise.${suffix}`,
    displayName: 'Elise Novak',
  });
  return signIn(server, {
    id: userId,
    orgId,
    login,
    role: 'manager',
    locale: 'en',
  });
};

/**
 * An organisation in Paris. `supervisor` leads `agent` and `colleague` in the
 * North team; `otherSupervisor` leads `outsider` in the South team.
 */
export const createCompany = async server => {
  const suffix = createSuffix();
  const manager = await createFirstManager(server, suffix);
  const { id, orgId, login } = manager;
  const actor = { id, orgId, login, role: 'manager', locale: 'en' };
  const managerCaller = { actor, reach: [id], timeZone: TIME_ZONE };

  const hire = async (displayName, role, fields) => {
    const name = `${displayName.split(' ')[0]}.${suffix}`;
    const body = { login: name, displayName, role, ...fields };
    // The route would also hash a temporary password, which no test here uses.
    const [result] = await server.context.store.write(managerCaller, [
      { method: 'POST', path: '/users', body },
    ]);
    return signIn(server, await accepted(result));
  };

  const [supervisor, otherSupervisor] = await Promise.all([
    hire('Karim Meunier', 'supervisor', { phone: '06 39 98 00 01' }),
    hire('Sofia Rossi', 'supervisor', { phone: '06 39 98 00 02' }),
  ]);
  const north = await manager.create('teams', {
    name: 'North team',
    supervisorId: supervisor.id,
  });
  const south = await manager.create('teams', {
    name: 'South team',
    supervisorId: otherSupervisor.id,
  });
  const [agent, colleague, outsider] = await Promise.all([
    hire('Awa Diallo', 'agent', { teamId: north.id, phone: '06 39 98 00 03' }),
    hire('Jo Okafor', 'agent', { teamId: north.id, phone: '06 39 98 00 04' }),
    hire('Tom Baker', 'agent', { teamId: south.id, phone: '06 39 98 00 05' }),
  ]);

  const site = await manager.create('sites', {
    name: 'Harbour Point',
    addressText: '14 Quay Street',
  });
  const sector = await manager.create('sectors', {
    siteId: site.id,
    name: 'Floor 2 offices',
    tasks: ['Empty the bins', 'Wipe desks and handles', 'Vacuum the carpets'],
  });
  const place = { siteId: site.id, sectorId: sector.id };

  return {
    ...{
      orgId,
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
