import { useNavigation } from '@react-navigation/native';
import { capitalise } from '@tidyround/domain/translations/formats';
import { useToday } from '../../Context/Clock.js';
import { useTranslation } from '../../Context/Language.js';
import { Button } from '../../Controls/Button.js';
import { Note } from '../../Controls/Note.js';
import { useRecordSelector } from '../../Hooks/useRecords.js';
import { selectMonthToClose } from './selectors.js';
import { useMonthName } from './useMonthName.js';

/** Tells a manager that an ended month is still open. Renders nothing otherwise. */
export const OpenMonthNote = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getMonthName = useMonthName();
  const month = useRecordSelector(selectMonthToClose, useToday());
  if (!month) return null;

  const openButton = (
    <Button
      small
      kind="plain"
      title={t('payroll.monthClose')}
      onPress={() => navigation.navigate('Hours', { view: 'month', month })}
    />
  );
  return (
    <Note icon="lock-open-variant-outline" action={openButton}>
      {capitalise(t('payroll.stillOpen', { month: getMonthName(month) }))}
    </Note>
  );
};
