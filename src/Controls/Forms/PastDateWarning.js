import { useWatch } from 'react-hook-form';
import { useMinute, useToday } from '../../Context/Clock.js';
import { useTranslation } from '../../Context/Language.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useParentForm } from './Field.js';
import { FormWarning } from './FormWarnings.js';

/** Warns when the form's field `name`, at the time in the optional field `timeName`, is past. */
export const PastDateWarning = ({ name, timeName }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const currentTime = format.time(useMinute());
  const { control } = useParentForm();
  const [date, time] = useWatch({
    control,
    name: timeName ? [name, timeName] : [name],
  });

  if (date && date < today) {
    const day = format.date(date, 'weekday');
    return <FormWarning text={t('common.pastDate', { day })} />;
  }
  if (date === today && time && time < currentTime)
    return <FormWarning text={t('common.pastTime', { time })} />;
  return null;
};
