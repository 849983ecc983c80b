import { useTheme } from '@rneui/themed';
import { View } from 'react-native';
import { useServices } from '../../Context/Engine.js';
import { useTranslation } from '../../Context/Language.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { IconButton } from '../Button.js';
import { Icon } from '../Icon.js';
import { Field, useField } from './Field.js';
import { useInputStyles } from './Input.js';

const ICONS = { date: 'calendar-blank-outline', time: 'clock-outline' };

const DateTimeField = ({ mode, name, isClearable, ...frame }) => {
  const styles = useInputStyles();
  const { t } = useTranslation();
  const { theme } = useTheme();
  const { DateTimeInput } = useServices();
  const format = useFormat();
  const field = useField(name);
  const { value, onChange, code } = field;
  const text = value && mode === 'date' ? format.date(value, 'field') : value;

  return (
    <Field field={field} {...frame}>
      <View style={[styles.box, code && styles.invalid]}>
        <DateTimeInput
          mode={mode}
          label={frame.label}
          value={value}
          text={text ?? t('common.choose')}
          icon={<Icon name={ICONS[mode]} size={20} tone="muted" />}
          onChange={onChange}
          colorScheme={theme.mode}
          style={[styles.text, !value && styles.placeholder]}
        />
        {isClearable && Boolean(value) && (
          <IconButton
            icon="close"
            size={20}
            tone="muted"
            label={t('common.clear')}
            onPress={() => onChange(null)}
          />
        )}
      </View>
    </Field>
  );
};

/** Holds `YYYY-MM-DD` or null. */
export const DateField = props => <DateTimeField mode="date" {...props} />;

/** Holds `HH:mm` or null. */
export const TimeField = props => <DateTimeField mode="time" {...props} />;
