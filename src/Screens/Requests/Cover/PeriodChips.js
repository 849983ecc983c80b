import { addDays } from '@tidyround/domain/time/dates';
import { useToday } from '../../../Context/Clock.js';
import { useTranslation } from '../../../Context/Language.js';
import { Chip } from '../../../Controls/Chips.js';
import { useDaysText } from '../useDaysText.js';
import { DEFAULT_PERIOD_DAYS } from './useAbsentees.js';

export const PeriodChips = ({ from, to, onChange }) => {
  const { t } = useTranslation();
  const today = useToday();
  const daysText = useDaysText();
  const isSelected = period => period.from === from && period.to === to;
  const presets = [
    { title: t('cover.today'), from: today, to: today },
    {
      title: t('cover.twoWeeks'),
      from: today,
      to: addDays(today, DEFAULT_PERIOD_DAYS - 1),
    },
  ];
  const custom = { title: daysText({ firstDay: from, lastDay: to }), from, to };

  return (presets.some(isSelected) ? presets : [custom, ...presets]).map(
    ({ title, ...period }) => (
      <Chip
        key={title}
        role="radio"
        title={title}
        isSelected={isSelected(period)}
        onPress={() => onChange(period)}
      />
    ),
  );
};
