import { createLoginMaker, suggestLogin } from '../people/logins.js';
import { createTeam, editTeam } from '../people/teams.js';
import { editUser, inviteUser } from '../people/users.js';
import { refuseFields } from '../records/refusal.js';
import { saveContractHours } from './contracts.js';
import { createDirectory, personKey, unpadded } from './directory.js';
import { createAgreement, lookupBy, nameKey, onlyMatch } from './matching.js';

const listLogins = rows =>
  rows.flatMap(({ values }) => values.login?.toLowerCase() ?? []);

/** The logins that these rows may ask for, before any number is added. */
export const listLoginStems = rows => [
  ...listLogins(rows),
  ...rows.flatMap(({ values }) =>
    values.name ? suggestLogin(values.name, values.staffNumber) : [],
  ),
];

/** Gives `isRepeat(row, user)`. Two rows may describe one person only in the same words. */
const createRegister = () => {
  const rowsByMark = new Map();
  return (row, user) => {
    const name = personKey(row.name);
    const isNameOnly = !row.staffNumber && !row.login;
    const marks = [
      user && `user ${user.id}`,
      row.staffNumber && `number ${nameKey(row.staffNumber)}`,
      row.login && `login ${row.login.toLowerCase()}`,
    ].filter(Boolean);
    const words = nameKey(JSON.stringify(row));
    const earlier = [...marks, `${isNameOnly ? 'name' : 'name only'} ${name}`]
      .map(mark => rowsByMark.get(mark))
      .find(Boolean);
    refuseFields({ name: earlier && earlier !== words && 'person_twice' });

    marks.push(`name ${name}`, ...(isNameOnly ? [`name only ${name}`] : []));
    marks.forEach(mark => rowsByMark.set(mark, words));
    return Boolean(earlier);
  };
};

// Another spelling of the same name or number is no reason to replace it.
const unlessSame = (keyOf, stored, given) =>
  stored && given && keyOf(stored) === keyOf(given) ? undefined : given;

const createRowSaver = context => {
  const { records, rows, takenLogins, erasedNames } = context;
  const { create, update, annotateRow, skipRow } = context;
  const rowsByEmail = lookupBy(
    rows.map(({ values }) => values),
    'email',
  );
  const directory = createDirectory(records.all('users'));
  const teams = lookupBy(records.all('teams'), 'name');
  const isRepeat = createRegister();
  const agreeOnSupervisor = createAgreement('two_supervisors');
  const nextLogin = createLoginMaker(
    new Set([...takenLogins, ...listLogins(rows)]),
  );

  const teamNamed = name => {
    if (teams.find(name).length === 0) teams.add(create(createTeam, { name }));
    return records.get('teams', onlyMatch(teams.find(name), 'team').id);
  };

  const assignTeams = (supervisor, text) => {
    const names = teams.find(text).length > 0 ? [text] : text.split(/ ?; ?/);
    for (const team of names.filter(Boolean).map(teamNamed)) {
      agreeOnSupervisor(team.id, { team: supervisor.id });
      update(editTeam, team, { supervisorId: supervisor.id });
    }
  };

  return (row, { isIncluded }) => {
    const isEmailShared = rowsByEmail.find(row.email).length > 1;
    const storedUser = directory.described(
      isEmailShared ? { ...row, email: undefined } : row,
    );
    const isErased = storedUser
      ? storedUser.erasedAt
      : erasedNames.has(row.name);
    if (isErased && !isIncluded) return skipRow('erased');
    refuseFields({ staffNumber: storedUser?.erasedAt && 'erased' });
    if (isRepeat(row, storedUser)) return;
    const login = row.login?.toLowerCase();
    refuseFields({
      login: login !== storedUser?.login && takenLogins.has(login) && 'taken',
    });

    const leadsTeams =
      row.team && (row.role ?? storedUser?.role) === 'supervisor';
    const team = row.team && !leadsTeams ? teamNamed(row.team) : undefined;
    const fields = {
      displayName: unlessSame(personKey, storedUser?.displayName, row.name),
      staffNumber: unlessSame(
        unpadded,
        storedUser?.staffNumber,
        row.staffNumber,
      ),
      login: storedUser
        ? login
        : (login ?? nextLogin(row.name, row.staffNumber)),
      role: storedUser ? row.role : (row.role ?? 'agent'),
      teamId: team?.id,
      phone: row.phone,
      email: row.email,
      locale: row.language,
    };
    const user = storedUser
      ? update(editUser, storedUser, fields)
      : create(inviteUser, fields);
    saveContractHours(context, user.id, row.contractHours);
    if (storedUser?.active && storedUser.mustChangePassword)
      annotateRow({ invitedId: storedUser.id });
    if (leadsTeams) assignTeams(user, row.team);
  };
};

export const people = {
  readEntities: [
    'users',
    'teams',
    'appointments',
    'requests',
    'work-contracts',
  ],
  mainEntities: ['users'],
  columnOfField: {
    'users.displayName': 'name',
    'users.teamId': 'team',
    'work-contracts.weeklyMin': 'contractHours',
    'teams.name': 'team',
  },
  createRowSaver,
};
