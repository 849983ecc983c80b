import { dateAt } from '@tidyround/domain/time/zone';
import { forEachOrganization } from './organizations.js';

/** Deactivates announcements after their last day, so that writes stop recomputing their audience. */
export const expiredAnnouncements = {
  name: 'expiredAnnouncements',
  cron: '10 */6 * * *',
  run: context =>
    forEachOrganization(context, caller =>
      context.store.transact(
        caller,
        async ({ now, selectRecords, saveRecord }) => {
          const expired = await selectRecords(
            'announcements',
            't.active and t.until < $2',
            [dateAt(now, caller.timeZone)],
          );
          for (const announcement of expired) {
            await saveRecord('announcements', {
              ...announcement,
              active: false,
            });
          }
        },
      ),
    ),
};
