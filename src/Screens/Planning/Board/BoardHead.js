import { capitalise } from '@tidyround/domain/translations/formats';
import { memo, useContext } from 'react';
import { View } from 'react-native';
import { useToday } from '../../../Context/Clock.js';
import { Text } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { BoardContext } from './BoardContext.js';
import { useGridStyles } from './useGridStyles.js';

/** `dayViews` collects each day's View by its date, for hit testing. */
export const BoardHead = memo(function BoardHead({ title, width, dayViews }) {
  const styles = useGridStyles();
  const format = useFormat();
  const today = useToday();
  const { columns } = useContext(BoardContext);
  return (
    <View style={[styles.row, { width }]}>
      <View style={[styles.name, styles.head]}>
        <Text variant="caption" tone="text">
          {title}
        </Text>
      </View>
      {columns.map(({ date, isNarrow }) => (
        <View
          key={date}
          ref={view => {
            if (view) dayViews.set(date, view);
            else dayViews.delete(date);
          }}
          style={[
            styles.cell,
            isNarrow && styles.narrowCell,
            styles.head,
            date === today && styles.today,
          ]}
        >
          <Text
            variant="caption"
            tone={date === today ? 'brand' : 'text'}
            center
          >
            {capitalise(format.date(date, 'weekdayName'))}{' '}
            {Number(date.slice(8))}
          </Text>
        </View>
      ))}
    </View>
  );
});
