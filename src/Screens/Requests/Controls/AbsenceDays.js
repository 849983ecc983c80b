import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../Context/Language.js';
import { DateField } from '../../../Controls/Forms/DateTimeField.js';
import { useParentForm } from '../../../Controls/Forms/Field.js';
import { Line } from '../../../Controls/Layout.js';

/** The form's `firstDay` and `lastDay`. A later first day takes the last one along. */
export const AbsenceDays = () => {
  const { t } = useTranslation();
  const { control, getValues, setValue } = useParentForm();
  const firstDay = useWatch({ control, name: 'firstDay' });

  // Not in a `watch` callback: later subscribers would then get the stale `lastDay` last.
  useEffect(() => {
    if (firstDay > getValues('lastDay')) setValue('lastDay', firstDay);
  }, [firstDay, getValues, setValue]);

  return (
    <Line wrap gap={10} style={styles.line}>
      {['firstDay', 'lastDay'].map(name => (
        <View key={name} style={styles.day}>
          <DateField name={name} label={t(`fieldNames.${name}`)} />
        </View>
      ))}
    </Line>
  );
};

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start' },
  day: { flexGrow: 1, flexBasis: 260 },
});
