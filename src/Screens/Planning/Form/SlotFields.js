import { endProblem } from '@tidyround/domain/planning/assignments';
import { useEffect } from 'react';
import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';
import { TimeField } from '../../../Controls/Forms/DateTimeField.js';
import { useField, useParentForm } from '../../../Controls/Forms/Field.js';
import { SwitchField } from '../../../Controls/Forms/SwitchField.js';
import { Line } from '../../../Controls/Layout.js';

// It shows as soon as both times are there, whatever else the form still lacks.
const useEndError = ({ start, end, endsNextDay }) => {
  const { setError, clearErrors, fieldCodes } = useParentForm();
  const problem = start && end && endProblem({ start, end, endsNextDay });

  // Each attempt to save clears the errors, and leaves new `fieldCodes`.
  useEffect(() => {
    if (!problem) return undefined;
    setError('end', { type: problem });
    return () => clearErrors('end');
  }, [problem, end, fieldCodes, setError, clearErrors]);
};

/** The form's `start`, `end` and `endsNextDay`. */
export const SlotFields = () => {
  const { t } = useTranslation();
  const start = useField('start').value;
  const end = useField('end').value;
  const nextDay = useField('endsNextDay');
  useEndError({ start, end, endsNextDay: nextDay.value });
  const suggestsNight = Boolean(start && end) && end < start && !nextDay.value;
  return (
    <>
      <Line style={{ alignItems: 'flex-start' }}>
        <TimeField fill name="start" label={t('fieldNames.start')} />
        <TimeField fill name="end" label={t('fieldNames.end')} />
      </Line>
      {suggestsNight && (
        <Button
          small
          kind="outline"
          icon="weather-night"
          title={t('repeats.endNextDay', { end })}
          onPress={() => nextDay.onChange(true)}
        />
      )}
      <SwitchField name="endsNextDay" title={t('fieldNames.endsNextDay')} />
    </>
  );
};
