import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useTheme } from '@rneui/themed';
import moment from 'moment';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useToday } from '../src/Context/Clock.js';
import { useTranslation } from '../src/Context/Language.js';
import { ConfirmSheet } from '../src/Controls/Sheets/ConfirmSheet.js';
import { Text } from '../src/Controls/Text.js';
import { Touchable } from '../src/Controls/Touchable.js';
import { reportError } from './crashReports.js';

const MONDAY = 1;

// The pickers exchange instants. Both sides convert them in UTC, because Hermes
// and the system can disagree about the device's offset on a given date.
const TIME_ZONE = 'UTC';

const WALL_CLOCK = {
  date: { format: 'YYYY-MM-DD', complete: date => `${date}T12:00` },
  time: { format: 'HH:mm', complete: time => `2001-01-10T${time}` },
};

const toPicker = (mode, value) =>
  moment.utc(WALL_CLOCK[mode].complete(value)).toDate();

const fromPicker = (mode, date) =>
  moment.utc(date).format(WALL_CLOCK[mode].format);

const IosSheet = ({ mode, label, start, colorScheme, onChange, onClose }) => {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme().theme;
  const [value, setValue] = useState(start);
  return (
    <ConfirmSheet
      title={label}
      confirmTitle={t('common.done')}
      onConfirm={() => onChange(value)}
      onClose={onClose}
    >
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={toPicker(mode, value)}
        timeZoneName={TIME_ZONE}
        onValueChange={(event, date) => setValue(fromPicker(mode, date))}
        // This region has weeks from Monday and 24 hours, as the rest of the app does.
        locale={`${i18n.language}_GB`}
        themeVariant={colorScheme}
        accentColor={colors.brand}
        style={{ alignSelf: 'center' }}
      />
    </ConfirmSheet>
  );
};

export const DateTimeInput = ({ value, text, icon, style, ...field }) => {
  const { mode, label, onChange } = field;
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const start = value ?? (mode === 'date' ? today : '08:00');

  const open = () => {
    Keyboard.dismiss();
    if (Platform.OS === 'ios') return setIsOpen(true);
    return DateTimePickerAndroid.open({
      mode,
      value: toPicker(mode, start),
      timeZoneName: TIME_ZONE,
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      onValueChange: (event, date) => onChange(fromPicker(mode, date)),
      onError: reportError,
    });
  };

  return (
    <>
      <Touchable
        label={`${label}: ${text}`}
        onPress={open}
        style={{
          flex: 1,
          flexDirection: 'row',
          alignItems: 'center',
          paddingEnd: 12,
        }}
      >
        <Text style={style}>{text}</Text>
        {icon}
      </Touchable>
      {isOpen && (
        <IosSheet {...field} start={start} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
};
