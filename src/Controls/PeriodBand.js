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

const presetsOn = today => ({
  thisWeek: weekOf(today),
  lastWeek: shiftPeriod(weekOf(today), -1),
  thisMonth: monthOf(today),
  lastMonth: shiftPeriod(monthOf(today), -1),
});

const PeriodSheet = ({ period, onChange, onClose }) => {
  const { t } = useTranslation();
  const presets = presetsOn(useToday());
  const form = useForm({
    values: period,
    save: values => onChange(parsePeriod(values)),
  });
  const choose = preset => {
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
            onPress={() => choose(preset)}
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
  return [from, to].map(day => format.date(day, 'dayShort')).join(' – ');
};

/** A header's band, which steps through periods `{ from, to }` or picks one. */
export const PeriodBand = ({ period, onChange }) => {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const arrow = (icon, label, steps) => (
    <IconButton
      isRepeatable
      icon={icon}
      size={34}
      tone="onHeader"
      label={label}
      onPress={() => onChange(shiftPeriod(period, steps))}
    />
  );

  return (
    <Line gap={0} style={[styles.band, useIsWide() && styles.wideBand]}>
      {arrow('menu-left', t('period.previous'), -1)}
      <Button
        small
        fill
        kind="plain"
        tone="onHeader"
        icon="calendar-range"
        title={usePeriodName(period)}
        onPress={() => setIsPicking(true)}
      />
      {arrow('menu-right', t('period.next'), 1)}
      {isPicking && (
        <PeriodSheet
          period={period}
          onChange={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Line>
  );
};

const styles = StyleSheet.create({
  band: { paddingHorizontal: 6, paddingBottom: 6 },
  wideBand: { width: 360 },
  preset: { flexGrow: 1, flexBasis: '40%' },
});
