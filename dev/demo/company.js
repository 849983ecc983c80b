import { setPassword } from '../../server/auth/accounts.js';
import { createOrganization } from '../../server/auth/createOrganization.js';
import { hashPassword } from '../../server/auth/passwords.js';
import { DEMO_LOGINS, DEMO_PASSWORD } from './logins.js';

const TEAMS = {
  'North team': [
    'Karim Meunier',
    'Awa Diallo',
    'Jo Okafor',
    'Lena Petit',
    'Maria Silva',
    'Tom Baker',
    'Samira Mansour',
  ],
  'South team': [
    'Sofia Rossi',
    'Ines Costa',
    'Pavel Horak',
    'Rita Mendes',
    'Yusuf Demir',
  ],
};

const TASKS = {
  office: ['Empty the bins', 'Wipe desks and handles', 'Vacuum the carpets'],
  hall: ['Mop the floor', 'Clean the glass doors', 'Dust the counter'],
  wet: [
    'Disinfect basins and toilets',
    'Refill soap and paper',
    'Mop the floor',
  ],
  kitchen: [
    'Wipe tables and chairs',
    'Degrease the worktops',
    'Take out the waste',
  ],
};

const SITES = [
  [
    'Harbour Point',
    'Quayside Estates',
    '14 Quay Street',
    { 'Floor 2 offices': 'office', Washrooms: 'wet' },
  ],
  [
    'Linden Clinic',
    'Linden Health',
    '3 Linden Avenue',
    { Reception: 'hall', 'Consulting rooms': 'wet' },
  ],
  [
    'Maple School',
    'Town council',
    '28 Maple Road',
    { Gym: 'hall', Canteen: 'kitchen' },
  ],
  [
    'Corn Exchange',
    'Quayside Estates',
    '1 Market Square',
    { 'Entrance hall': 'hall' },
  ],
  ['Central Depot', 'Northway Freight', '90 Sidings Lane', {}],
  [
    'Town Library',
    'Town council',
    '6 Chapel Street',
    { 'Reading room': 'office' },
  ],
  [
    'Riverside Hotel',
    'Riverside Group',
    '42 Weir Walk',
    { Lobby: 'hall', 'Breakfast room': 'kitchen' },
  ],
  [
    'Foundry Studios',
    'Foundry Works',
    '17 Ironmonger Row',
    { 'Open space': 'office' },
  ],
];

const loginOf = name => name.toLowerCase().replace(/^(.)\S+ /, '$1.');

/** Gives `people` by lower-case first name, and `placeOf(site, sector)` by their names. */
export const foundCompany = async studio => {
  const { context, timeZone, at, callerOf } = studio;
  const founded = studio.travelTo(at(-studio.historyDays - 7, '09:00'));
  const { orgId, userId } = await createOrganization(context, {
    name: 'Brightside Cleaning',
    timeZone,
    login: DEMO_LOGINS.manager,
    displayName: 'Elise Novak',
  });
  const manager = {
    id: userId,
    orgId,
    role: 'manager',
    locale: 'en',
    active: true,
  };
  const people = { elise: manager };
  const create = (entity, fields) =>
    studio.create(manager, founded, entity, fields);

  const hire = async (displayName, role, teamId) => {
    const staffNumber = String(Object.keys(people).length).padStart(3, '0');
    // A range that the UK keeps for fiction.
    const phone = `07700 900${staffNumber}`;
    const login = loginOf(displayName);
    const user = await create('users', {
      login,
      displayName,
      role,
      teamId,
      staffNumber,
      phone,
    });
    return (people[displayName.split(' ')[0].toLowerCase()] = user);
  };

  for (const [name, [supervisor, ...agents]] of Object.entries(TEAMS)) {
    const team = await create('teams', { name });
    const { id: supervisorId } = await hire(supervisor, 'supervisor', team.id);
    await studio.edit(manager, founded, 'teams', team.id, { supervisorId });
    for (const agent of agents) await hire(agent, 'agent', team.id);
  }

  const hash = await hashPassword(DEMO_PASSWORD);
  for (const { id } of Object.values(people)) {
    await setPassword(context, callerOf(manager), id, {
      hash,
      isTemporary: false,
    });
  }

  const places = new Map();
  for (const [name, clientName, addressText, sectors] of SITES) {
    const { id: siteId } = await create('sites', {
      name,
      clientName,
      addressText,
    });
    places.set(`${name}/`, { siteId, sectorId: siteId });
    for (const [sectorName, kind] of Object.entries(sectors)) {
      const sector = await create('sectors', {
        siteId,
        name: sectorName,
        tasks: TASKS[kind],
      });
      places.set(`${name}/${sectorName}`, { siteId, sectorId: sector.id });
    }
  }
  return {
    people,
    placeOf: (site, sector = '') => places.get(`${site}/${sector}`),
  };
};
