import { listTermsAfter } from '@tidyround/domain/contracts/siteContracts';
import { findSiteSeries } from '@tidyround/domain/planning/endSiteSeries';
import { getMonth, getMonthPeriod } from '@tidyround/domain/time/months';
import { useTranslation } from '../../../Context/Language.js';
import { useField } from '../../../Controls/Forms/Field.js';
import { FormWarning } from '../../../Controls/Forms/FormWarnings.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useRecordSelector } from '../../../Hooks/useRecords.js';
import { useRuleContext } from '../../../Hooks/useRuleContext.js';

const selectSeriesCount = (records, siteId, context) =>
  findSiteSeries({ ...context, records }, siteId).filter(
    ({ assignment }) => assignment,
  ).length;

/** Says how many series end, and when the terms do, if the form archives `site`. */
export const ArchiveWarning = ({ site }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const context = useRuleContext();
  const isArchiving = !useField('active').value && site.active;
  const count = useRecordSelector(selectSeriesCount, site.id, context);
  const { to: monthEnd } = getMonthPeriod(getMonth(context.today));
  const terms = useRecordSelector(listTermsAfter, site.id, monthEnd);
  if (!isArchiving) return null;
  return (
    <>
      {count > 0 && (
        <FormWarning text={t('closures.archiveWarning', { count })} />
      )}
      {terms.length > 0 && (
        <FormWarning
          text={t('closures.archiveEndsTerms', {
            day: format.date(monthEnd, 'day'),
          })}
        />
      )}
    </>
  );
};
