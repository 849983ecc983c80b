import { findSiteSeries } from '@tidyround/domain/planning/endSiteSeries';
import { useTranslation } from '../../../Context/Language.js';
import { useField } from '../../../Controls/Forms/Field.js';
import { FormWarning } from '../../../Controls/Forms/FormWarnings.js';
import { useRecordSelector } from '../../../Hooks/useRecords.js';
import { usePlanContext } from '../../Planning/usePlanContext.js';

const selectSeriesCount = (records, siteId, context) =>
  findSiteSeries({ ...context, records }, siteId).filter(
    ({ assignment }) => assignment,
  ).length;

/** Says how many series end if the form archives `site`. */
export const ArchiveWarning = ({ site }) => {
  const { t } = useTranslation();
  const isArchiving = !useField('active').value && site.active;
  const count = useRecordSelector(selectSeriesCount, site.id, usePlanContext());
  return (
    isArchiving &&
    count > 0 && <FormWarning text={t('closures.archiveWarning', { count })} />
  );
};
