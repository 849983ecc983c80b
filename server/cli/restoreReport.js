const listUnmanagedOrganizations = async pool => {
  const { rows } = await pool.query(
    `select name from organizations o where not exists (
       select from users where org_id = o.id and role = 'manager' and active)
     order by name`,
  );
  return rows.map(({ name }) => name);
};

const describeAccountReplay = (replay, logPath) => {
  if (!replay) {
    return [
      `The account log ${logPath} is missing. Accounts that were disabled or erased since the backup are back, and so are old passwords: disable, erase and reset them again before anyone else signs in. Site labels printed since the backup must be printed again.`,
    ];
  }
  const {
    erasedCount,
    disabledCount,
    loginsWithoutPassword,
    damagedLineCount,
  } = replay;
  return [
    `Applied again from the account log: ${erasedCount} erased, ${disabledCount} disabled.`,
    damagedLineCount > 0 &&
      `Unreadable lines in ${logPath}: ${damagedLineCount}. Check who was disabled or erased since the backup.`,
    loginsWithoutPassword.length > 0 &&
      `These logins changed password since the backup, and need a reset by a manager or by reset-password: ${loginsWithoutPassword.join(', ')}`,
  ];
};

const describeErasureReplay = (
  { replacementCount, damagedFileCount },
  directory,
) => [
  `Replacements of names applied again from ${directory}: ${replacementCount}.`,
  damagedFileCount > 0 &&
    `Unreadable files in ${directory}: ${damagedFileCount}. Ask the managers to search Other mentions for the people erased since the backup.`,
];

/** What the operator must know after a restore, from the result of `finishRestore`. */
export const buildRestoreReport = async (
  { pool, accountLog },
  { accountReplay, erasureReplay },
) =>
  [
    'Every sign-in has ended. Each device sends its last 7 days of work again once its user signs in.',
    ...describeAccountReplay(accountReplay, accountLog.filePath),
    ...describeErasureReplay(erasureReplay, accountLog.erasureLog.directory),
    ...(await listUnmanagedOrganizations(pool)).map(
      name => `"${name}" has no active manager: name one with promote <login>.`,
    ),
    'Ask the managers to repeat what is never resent: changes to accounts and teams, approvals of hours, month closes, imports, a new logo and the labels of new sites.',
  ]
    .filter(Boolean)
    .join('\n');
