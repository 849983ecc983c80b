import { MAX_QUANTITY } from '@tidyround/domain/orders/lines';
import { useTranslation } from '../../../Context/Language.js';
import { IconButton } from '../../../Controls/Button.js';
import { useInputStyles } from '../../../Controls/Forms/Input.js';
import { TextInput } from '../../../Controls/Forms/TextInput.js';
import { Line } from '../../../Controls/Layout.js';
import { makeStyles } from '../../../Themes/makeStyles.js';
import { RADIUS, TYPE } from '../../../Themes/metrics.js';

/** `value` is the quantity as it was typed, and '' for none. */
export const Stepper = ({ name, value, isInvalid, onChange }) => {
  const styles = useStyles();
  const input = useInputStyles();
  const { t } = useTranslation();
  const step = by => {
    const next = Math.min((parseInt(value, 10) || 0) + by, MAX_QUANTITY);
    onChange(next > 0 ? String(next) : '');
  };

  return (
    <Line gap={2}>
      <IconButton
        isRepeatable
        icon="minus"
        label={t('orders.fewer', { name })}
        disabled={!value}
        onPress={() => step(-1)}
        style={styles.button}
      />
      <TextInput
        aria-label={t('orders.quantityOf', { name })}
        aria-invalid={isInvalid}
        inputMode="numeric"
        selectTextOnFocus
        maxFontSizeMultiplier={1.3}
        placeholder="0"
        placeholderTextColor={input.placeholder.color}
        value={value}
        onChangeText={text => onChange(text.trim())}
        style={[
          input.box,
          styles.number,
          Boolean(value) && styles.chosen,
          isInvalid && input.invalid,
        ]}
      />
      <IconButton
        isRepeatable
        icon="plus"
        label={t('orders.more', { name })}
        onPress={() => step(1)}
        style={styles.button}
      />
    </Line>
  );
};

const useStyles = makeStyles(({ colors, fontFamily }) => ({
  button: { borderRadius: RADIUS.field, backgroundColor: colors.brandTint },
  number: {
    width: 48,
    padding: 0,
    textAlign: 'center',
    fontSize: TYPE.title.fontSize,
    fontFamily,
    color: colors.text,
  },
  chosen: {
    fontWeight: '700',
    borderColor: colors.brand,
    backgroundColor: colors.card,
  },
}));
