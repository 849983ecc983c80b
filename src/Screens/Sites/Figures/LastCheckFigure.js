import { getInspectionSchedule } from '@tidyround/domain/quality/inspections';
import { useTranslation } from '../../../Context/Language.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useRecordSelector } from '../../../Hooks/useRecords.js';
import { CheckFigure } from '../../Quality/Controls/CheckFigure.js';
import { selectChecks } from '../../Quality/selectors.js';

export const LastCheckFigure = ({ site }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [check] = useRecordSelector(selectChecks, { siteId: site.id });
  const schedule = useRecordSelector(getInspectionSchedule, site);
  if (!schedule) return <CheckFigure check={check} />;

  const detail = schedule.dueOn
    ? t('inspections.nextDue', { day: format.date(schedule.dueOn, 'day') })
    : t('inspections.never');
  return <CheckFigure check={check} detail={detail} />;
};
