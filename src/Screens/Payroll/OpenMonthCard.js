import { useNavigation } from '@react-navigation/native';
import { findMonthToClose } from '@tidyround/domain/payroll/closingOrder';
import { capitalise } from '@tidyround/domain/translations/formats';
import { useToday } from '../../Context/Clock.js';
import { useTranslation } from '../../Context/Language.js';
import { Card } from '../../Controls/Card.js';
import { Row } from '../../Controls/Row.js';
import { useRecordSelector } from '../../Hooks/useRecords.js';
import { useMonthName } from './useMonthName.js';

/** Tells a manager that an ended month is still open. Renders nothing otherwise. */
export const OpenMonthCard = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getMonthName = useMonthName();
  const month = useRecordSelector(findMonthToClose, useToday());
  if (!month) return null;

  return (
    <Card isWidget>
      <Row
        icon="lock-open-variant-outline"
        title={capitalise(
          t('payroll.stillOpen', { month: getMonthName(month) }),
        )}
        subtitle={t('payroll.monthClose')}
        onPress={() => navigation.navigate('Hours', { view: 'month', month })}
      />
    </Card>
  );
};
