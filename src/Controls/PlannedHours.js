import { getContractMin } from '@tidyround/domain/contracts/workContracts';
import { formatMinutes } from '@tidyround/domain/translations/formats';
import { useTranslation } from '../Context/Language.js';
import { useRecordSelector } from '../Hooks/useRecords.js';
import { Icon } from './Icon.js';
import { Line } from './Layout.js';
import { Text } from './Text.js';

/** The `plannedMin` of `userId` in the week of `date`, against their contract. */
export const PlannedHours = ({ userId, date, plannedMin }) => {
  const { t } = useTranslation();
  const contractMin = useRecordSelector(getContractMin, userId, date);
  const planned = formatMinutes(plannedMin);
  if (contractMin === null) return <Text variant="secondary">{planned}</Text>;

  const hours = { planned, contract: formatMinutes(contractMin) };
  const text = t('contracts.plannedOfContract', hours);
  if (plannedMin <= contractMin) return <Text variant="secondary">{text}</Text>;

  return (
    <Line
      gap={4}
      accessible
      role="img"
      aria-label={t('contracts.plannedAboveContract', hours)}
    >
      <Icon name="alert-outline" size={14} tone="warning" />
      <Text variant="secondary" tone="warning">
        {text}
      </Text>
    </Line>
  );
};
