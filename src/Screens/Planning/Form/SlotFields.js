import { endProblem } from '@tidyround/domain/planning/assignments';
import { useEffect } from 'react';
import { useTranslation } from '../../../Context/Language.js';
import { Section } from '../../../Controls/Card.js';
import { DateField, TimeField } from '../../../Controls/Forms/DateTimeField.js';
import { useParentForm } from '../../../Controls/Forms/Field.js';
import { SwitchField } from '../../../Controls/Forms/SwitchField.js';
import { Line } from '../../../Controls/Layout.js';

// It shows as soon as both times are there, whatever else the form still lacks.
const useEndError = () => {
  const { watch, setError, clearErrors, fieldCodes } = useParentForm();
  const [start, end, endsNextDay] = watch(['start', 'end', 'endsNextDay']);
  const problem = start && end && endProblem({ start, end, endsNextDay });

  // Each attempt to save clears the errors, and leaves new `fieldCodes`.
  useEffect(() => {
    if (!problem) return undefined;
    setError('end', { type: problem });
    return () => clearErrors('end');
  }, [problem, end, fieldCodes, setError, clearErrors]);
};

export const SlotFields = ({ hasDate, children }) => {
  const { t } = useTranslation();
  useEndError();
  return (
    <Section icon="clock-outline" title={t('planning.when')}>
      {hasDate && <DateField name="date" label={t('fieldNames.date')} />}
      <Line style={{ alignItems: 'flex-start' }}>
        <TimeField fill name="start" label={t('fieldNames.start')} />
        <TimeField fill name="end" label={t('fieldNames.end')} />
      </Line>
      <SwitchField name="endsNextDay" title={t('fieldNames.endsNextDay')} />
      {children}
    </Section>
  );
};
