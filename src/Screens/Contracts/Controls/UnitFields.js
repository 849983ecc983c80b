import { formatMinutes } from '@tidyround/domain/translations/formats';
import { useTranslation } from '../../../Context/Language.js';
import { useField } from '../../../Controls/Forms/Field.js';
import { TextField } from '../../../Controls/Forms/TextField.js';
import { Text } from '../../../Controls/Text.js';
import { HOURS, MONEY } from '../units.js';
import { useMoney } from '../useMoney.js';

const PREVIEW_STYLE = { flexShrink: 0, paddingEnd: 12 };

// The preview shows how the text was read: "17.30" is 17 h 18.
const UnitField = ({ name, unit, formatValue, ...props }) => {
  const { t } = useTranslation();
  const value = unit.parse(useField(name).value);
  const preview = typeof value === 'number' && (
    <Text variant="secondary" style={PREVIEW_STYLE}>
      {formatValue(value)}
    </Text>
  );
  return (
    <TextField
      name={name}
      label={t(`fieldNames.${name}`)}
      inputMode="decimal"
      action={preview}
      {...props}
    />
  );
};

export const HoursField = props => {
  const { t } = useTranslation();
  const formatValue = minutes => formatMinutes(minutes, t);
  return <UnitField unit={HOURS} formatValue={formatValue} {...props} />;
};

export const MoneyField = props => (
  <UnitField unit={MONEY} formatValue={useMoney()} {...props} />
);
