import { login as loginField } from '@tidyround/domain/people/users';
import { parse } from '@tidyround/domain/records/fields';
import { LANGUAGES } from '@tidyround/domain/translations/languages';
import { translatorFor } from '@tidyround/domain/translations/translator';
import { program } from 'commander';
import { createAccountLog, flushAccountLog } from '../auth/accountLog.js';
import { findAccount, resetPassword } from '../auth/accounts.js';
import { createOrganization } from '../auth/createOrganization.js';
import { createContext } from '../createContext.js';
import { toRefusal } from '../db/failures.js';
import { migrate } from '../db/migrate.js';
import { createPool } from '../db/pool.js';
import { createFileSystemPhotoStore } from '../photos/fileSystemPhotoStore.js';
import { serverCaller } from '../records/store.js';
import { backUp, restoreBackup } from './backups.js';
import { finishRestore } from './finishRestore.js';
import { buildRestoreReport } from './restoreReport.js';
import { databaseConnection, photoDir } from './settings.js';
import { SetupProblem, explainingSetup } from './setupProblems.js';

const wordOption = ([field, code]) => {
  const option = field.replace(/[A-Z]/g, '-$&').toLowerCase();
  return `--${option}: ${translatorFor('en')(`fieldErrors.${code}`)}`;
};

const withDatabase =
  task =>
  async (...args) => {
    const pool = createPool(databaseConnection());
    try {
      await migrate(pool);
      const context = await createContext({
        pool,
        photoStore: createFileSystemPhotoStore(photoDir()),
        accountLog: createAccountLog(photoDir()),
      });
      await task(context, ...args);
    } catch (error) {
      const { fields } = toRefusal(error);
      if (!fields) throw error;
      throw new SetupProblem(Object.entries(fields).map(wordOption).join('\n'));
    } finally {
      await pool.end();
    }
  };

const printSlip = (slip, { json }) =>
  console.log(
    json
      ? JSON.stringify(slip)
      : `Login: ${slip.login}\nTemporary password, good for 7 days: ${slip.temporaryPassword}`,
  );

const createOrg = async (context, options) =>
  printSlip(await createOrganization(context, options), options);

const requireAccount = async (context, typed) => {
  const login = parse(loginField, typed);
  const account = await findAccount(context, login);
  if (!account) throw new SetupProblem(`Nobody has the login "${login}".`);

  const caller = serverCaller({
    id: account.orgId,
    timeZone: account.timeZone,
  });
  return { login, userId: account.id, caller };
};

const resetLogin = async (context, typed, options) => {
  const { login, userId, caller } = await requireAccount(context, typed);
  const temporaryPassword = await resetPassword(context, caller, userId);
  printSlip({ login, temporaryPassword }, options);
};

const promoteLogin = async (context, typed) => {
  const { login, userId, caller } = await requireAccount(context, typed);
  await context.store.transact(caller, async ({ getRecord, saveRecord }) => {
    const user = await getRecord('users', userId);
    await saveRecord('users', { ...user, role: 'manager', active: true });
  });
  await flushAccountLog(context);
  console.log(`${login} is now an active manager.`);
};

const finishAndReportRestore = async (context, backupDirectory) => {
  const replays = await finishRestore(context);
  console.log(`Restored ${backupDirectory}.`);
  console.log(await buildRestoreReport(context, replays));
};

program.name('npm run -s admin --').description('Operator tasks for Tidyround');

program
  .command('create-org')
  .description('create an organisation and its first manager')
  .requiredOption('--name <name>', "the organisation's name")
  .requiredOption('--time-zone <zone>', 'such as Europe/Paris')
  .requiredOption('--login <login>', "the manager's username or e-mail")
  .requiredOption('--display-name <name>', "the manager's name")
  .option('--locale <language>', LANGUAGES.join(', '), 'en')
  .option('--json', 'print JSON')
  .action(withDatabase(createOrg));

program
  .command('reset-password <login>')
  .description('give someone a temporary password, and end their sign-ins')
  .option('--json', 'print JSON')
  .action(withDatabase(resetLogin));

program
  .command('promote <login>')
  .description('make someone an active manager of their organisation')
  .action(withDatabase(promoteLogin));

program
  .command('backup <directory>')
  .description('copy the database and its photos, while the server runs')
  .action(async backupDirectory => {
    const { copiedCount, missingCount } = await backUp(
      databaseConnection(),
      photoDir(),
      backupDirectory,
    );
    console.log(
      `Backed up the database and ${copiedCount} photos to ${backupDirectory}.`,
    );
    if (missingCount > 0) {
      throw new SetupProblem(
        `${missingCount} photos were not in ${photoDir()}: check PHOTO_DIR, and back up again.`,
      );
    }
  });

program
  .command('restore <directory>')
  .description('load a backup into an empty database')
  .action(async backupDirectory => {
    await restoreBackup(databaseConnection(), photoDir(), backupDirectory);
    await withDatabase(finishAndReportRestore)(backupDirectory);
  });

await explainingSetup(() => program.parseAsync());
