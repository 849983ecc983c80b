import { buildPatch } from '@tidyround/domain/records/mergeEdit';
import { editSite } from '@tidyround/domain/sites/sites';
import { useTranslation } from '../../Context/Language.js';
import { useRun } from '../../Hooks/useCommands.js';

/** Returns `setClosedOnHolidays(site, closedOnHolidays)`, which saves at once. */
export const useHolidaySwitch = () => {
  const { t } = useTranslation();
  const run = useRun();
  return (site, closedOnHolidays) =>
    run(
      editSite,
      { id: site.id, ...buildPatch(site, { closedOnHolidays }) },
      t('admin.saved'),
    );
};
