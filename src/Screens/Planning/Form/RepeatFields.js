import { getWeekday } from '@tidyround/domain/time/dates';
import { useTranslation } from '../../../Context/Language.js';
import { Section } from '../../../Controls/Card.js';
import { DateField } from '../../../Controls/Forms/DateTimeField.js';
import { useField } from '../../../Controls/Forms/Field.js';
import { PickerField } from '../../../Controls/Forms/PickerField.js';
import { SegmentedControl } from '../../../Controls/SegmentedControl.js';
import { MonthlyFields, getDefaultMonthlyRepeat } from './MonthlyFields.js';
import { NextDates } from './NextDates.js';
import { WeekdaysField } from './WeekdaysField.js';

const USUAL_INTERVALS = [1, 2, 3, 4, 6, 8, 13, 26, 52];

const WeeklyFields = ({ date }) => {
  const { t } = useTranslation();
  const intervals = new Set([...USUAL_INTERVALS, useField('everyWeeks').value]);
  return (
    <>
      <WeekdaysField defaultDays={date ? [getWeekday(date)] : []} />
      <PickerField
        name="everyWeeks"
        label={t('fieldNames.everyWeeks')}
        options={[...intervals].map(count => ({
          value: count,
          title: t('planning.everyWeeks', { count }),
        }))}
      />
    </>
  );
};

const getRepeatKind = (weeklyRepeat, monthlyRepeat) => {
  if (monthlyRepeat) return 'monthly';
  return weeklyRepeat ? 'weekly' : 'once';
};

/** An edited series is not offered "Once": it ends by its last day. */
export const RepeatFields = ({ edited }) => {
  const { t } = useTranslation();
  const date = useField('date').value;
  const weekly = useField('weeklyRepeat');
  const monthly = useField('monthlyRepeat');
  const kind = getRepeatKind(weekly.value, monthly.value);
  const kinds = edited.series
    ? ['weekly', 'monthly']
    : ['once', 'weekly', 'monthly'];

  const changeKind = nextKind => {
    if (nextKind === kind) return;
    weekly.onChange(nextKind === 'weekly');
    monthly.onChange(
      nextKind === 'monthly' ? getDefaultMonthlyRepeat(date) : null,
    );
  };

  return (
    <Section icon="repeat" title={t('repeats.title')}>
      <SegmentedControl
        label={t('repeats.title')}
        options={kinds.map(value => ({
          value,
          label: t(`repeats.kinds.${value}`),
        }))}
        value={kind}
        onChange={changeKind}
      />
      {kind === 'weekly' && <WeeklyFields date={date} />}
      {kind === 'monthly' && (
        <MonthlyFields monthlyRepeat={monthly.value} date={date} />
      )}
      {kind !== 'once' && (
        <>
          <NextDates edited={edited} />
          <DateField
            name="repeatUntil"
            label={t('fieldNames.repeatUntil')}
            hint={t('planning.noEndHint')}
            isClearable
          />
        </>
      )}
    </Section>
  );
};
