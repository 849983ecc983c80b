import { getMonthPeriod, shiftMonth } from '@tidyround/domain/time/months';
import {
  isMonth,
  monthOf,
  parsePeriod,
  shiftPeriod,
  weekOf,
} from '@tidyround/domain/time/period';
import { capitalise } from '@tidyround/domain/translations/formats';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useToday } from '../Context/Clock.js';
import { useTranslation } from '../Context/Language.js';
import { useForm } from '../Hooks/useForm.js';
import { useFormat } from '../Hooks/useFormat.js';
import { useIsWide } from '../Hooks/useIsWide.js';
import { Button, IconButton } from './Button.js';
import { Chip } from './Chips.js';
import { DateField } from './Forms/DateTimeField.js';
import { Line } from './Layout.js';
import { FormSheet } from './Sheets/FormSheet.js';
import { Text } from './Text.js';

const getPresets = today => ({
  thisWeek: weekOf(today),
  lastWeek: shiftPeriod(weekOf(today), -1),
  thisMonth: monthOf(today),
  lastMonth: shiftPeriod(monthOf(today), -1),
});

const PeriodSheet = ({ period, onChange, onClose }) => {
  const { t } = useTranslation();
  const presets = getPresets(useToday());
  const form = useForm({
    values: period,
    save: values => onChange(parsePeriod(values)),
  });
  const selectPreset = preset => {
    onChange(preset);
    onClose();
  };

  return (
    <FormSheet
      form={form}
      title={t('period.title')}
      confirmTitle={t('period.show')}
      onClose={onClose}
    >
      <Line wrap>
        {Object.entries(presets).map(([name, preset]) => (
          <Chip
            key={name}
            title={t(`period.presets.${name}`)}
            isSelected={preset.from === period.from && preset.to === period.to}
            onPress={() => selectPreset(preset)}
            style={styles.preset}
          />
        ))}
      </Line>
      <DateField name="from" label={t('period.from')} />
      <DateField name="to" label={t('period.to')} />
    </FormSheet>
  );
};

const usePeriodName = period => {
  const format = useFormat();
  const { from, to } = period;
  if (isMonth(period)) return capitalise(format.date(from, 'month'));
  return [...new Set([from, to])]
    .map(day => format.date(day, 'dayShort'))
    .join(' – ');
};

/** `children` between two arrows, which call `onStep` with -1 and 1. */
const StepperBand = ({ onStep, children }) => {
  const { t } = useTranslation();
  const renderArrow = (icon, label, direction) => (
    <IconButton
      isRepeatable
      icon={icon}
      size={34}
      tone="onHeader"
      label={label}
      onPress={() => onStep(direction)}
    />
  );
  return (
    <Line gap={0} style={[styles.band, useIsWide() && styles.wideBand]}>
      {renderArrow('menu-left', t('period.previous'), -1)}
      {children}
      {renderArrow('menu-right', t('period.next'), 1)}
    </Line>
  );
};

/** A header's band, which steps through periods `{ from, to }` or picks one. */
export const PeriodBand = ({ period, onChange }) => {
  const [isPicking, setIsPicking] = useState(false);
  return (
    <StepperBand onStep={direction => onChange(shiftPeriod(period, direction))}>
      <Button
        small
        fill
        kind="plain"
        tone="onHeader"
        icon="calendar-range"
        title={usePeriodName(period)}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <PeriodSheet
          period={period}
          onChange={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </StepperBand>
  );
};

/** The same for whole months. `onChange` gets `{ month }`, and `children` follow its name. */
export const MonthBand = ({ month, onChange, children }) => (
  <StepperBand
    onStep={direction => onChange({ month: shiftMonth(month, direction) })}
  >
    <Line fill wrap style={styles.monthName}>
      <Text variant="label" tone="onHeader">
        {usePeriodName(getMonthPeriod(month))}
      </Text>
      {children}
    </Line>
  </StepperBand>
);

const styles = StyleSheet.create({
  band: { paddingHorizontal: 6, paddingBottom: 6 },
  monthName: { justifyContent: 'center' },
  wideBand: { width: 360 },
  preset: { flexGrow: 1, flexBasis: '40%' },
});
