import { formatMinutes } from '@tidyround/domain/translations/formats';
import { useTranslation } from '../../../Context/Language.js';
import { Text } from '../../../Controls/Text.js';
import { formatDifference } from '../wording.js';

const formatAmount = (minutes, t) =>
  minutes > 0 ? formatMinutes(minutes, t) : '–';

/** The table columns of minutes, by name. */
export const useAmountColumns = () => {
  const { t } = useTranslation();
  const buildColumn = (title, render) => ({
    title,
    render,
    width: 96,
    isNumeric: true,
  });
  return {
    plannedMin: buildColumn(t('hours.planned'), row =>
      formatAmount(row.plannedMin, t),
    ),
    absenceMin: buildColumn(t('hours.absence'), row =>
      formatAmount(row.absenceMin, t),
    ),
    workedMin: buildColumn(t('hours.worked'), row => (
      <Text variant="label">{formatMinutes(row.workedMin, t)}</Text>
    )),
    differenceMin: buildColumn(t('hours.difference'), row =>
      formatDifference(row.differenceMin, t),
    ),
  };
};
