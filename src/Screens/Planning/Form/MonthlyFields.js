import { ORDINALS, matchesDay } from '@tidyround/domain/planning/monthlyRepeat';
import { sortBy } from '@tidyround/domain/text/sorting';
import { WEEKDAYS } from '@tidyround/domain/time/dates';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../../Context/Language.js';
import { SheetField } from '../../../Controls/Forms/PickerField.js';
import { Column, Line } from '../../../Controls/Layout.js';
import { PickerSheet } from '../../../Controls/Sheets/PickerSheet.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { formatMonthlyDay } from '../dayNames.js';

const USUAL_INTERVALS = [1, 2, 3, 4, 6, 12];

const DAY_RULES = [
  ...ORDINALS.flatMap(ordinal =>
    WEEKDAYS.map(weekday => ({ weekday, ordinal })),
  ),
  ...Array.from({ length: 31 }, (_, index) => ({ day: index + 1 })),
];

const getRuleIndex = ({ day, weekday, ordinal }) =>
  DAY_RULES.findIndex(
    rule =>
      rule.day === day && rule.weekday === weekday && rule.ordinal === ordinal,
  );

/** The rules that `date` matches come first. */
const listDayRules = date =>
  sortBy(DAY_RULES, rule => !(date && matchesDay(rule, date)));

export const getDefaultMonthlyRepeat = date => ({
  everyMonths: 1,
  ...listDayRules(date)[0],
});

/** Picks one part of the form's `monthlyRepeat`. `toRepeat(value)` returns the whole. */
const RepeatPartField = ({ options, value, toRepeat, ...props }) => (
  <Column style={styles.part}>
    <SheetField
      hidesLabel
      name="monthlyRepeat"
      text={options.find(option => option.value === value).title}
      renderSheet={({ onChange, ...sheetProps }) => (
        <PickerSheet
          {...sheetProps}
          options={options}
          value={value}
          onChange={picked => onChange(toRepeat(picked))}
        />
      )}
      {...props}
    />
  </Column>
);

export const MonthlyFields = ({ monthlyRepeat, date }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { everyMonths } = monthlyRepeat;
  return (
    <Line wrap style={styles.parts}>
      <RepeatPartField
        label={t('fieldNames.everyWeeks')}
        value={everyMonths}
        options={[...new Set([...USUAL_INTERVALS, everyMonths])].map(count => ({
          value: count,
          title: t('repeats.everyMonths', { count }),
        }))}
        toRepeat={count => ({ ...monthlyRepeat, everyMonths: count })}
      />
      <RepeatPartField
        label={t('fieldNames.monthlyRepeat')}
        value={getRuleIndex(monthlyRepeat)}
        options={listDayRules(date).map(rule => ({
          value: getRuleIndex(rule),
          title: formatMonthlyDay(rule, { t, format }),
          subtitle: rule.day > 28 ? t('repeats.shorterMonth') : undefined,
        }))}
        toRepeat={index => ({ everyMonths, ...DAY_RULES[index] })}
      />
    </Line>
  );
};

const styles = StyleSheet.create({
  parts: { alignItems: 'flex-start' },
  part: { flexGrow: 1, maxWidth: '100%' },
});
