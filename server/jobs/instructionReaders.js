import { forEachOrganization } from './organizations.js';

/** Takes door codes off the phones of people whose work at a site has run out. */
export const instructionReaders = {
  name: 'instructionReaders',
  // Each organisation's day ends at its own hour.
  cron: '5 */6 * * *',
  run: context =>
    forEachOrganization(context, caller =>
      context.store.transact(
        caller,
        async ({ findRecords, reviewAudience }) => {
          for (const record of await findRecords('site-instructions')) {
            reviewAudience('site-instructions', record);
          }
        },
      ),
    ),
};
