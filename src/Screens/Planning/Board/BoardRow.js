import { capitalise } from '@tidyround/domain/translations/formats';
import { View } from 'react-native';
import { useToday } from '../../../Context/Clock.js';
import { useTranslation } from '../../../Context/Language.js';
import { Avatar } from '../../../Controls/Avatar.js';
import { StatusChip } from '../../../Controls/Chips.js';
import { IconCircle } from '../../../Controls/Icon.js';
import { Line } from '../../../Controls/Layout.js';
import { Text, joinLabels } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { makeStyles } from '../../../Themes/makeStyles.js';
import { useStateLook } from '../Controls/VisitState.js';
import { BoardCell } from './BoardCell.js';

export const BoardHead = ({ title, days, width }) => {
  const styles = useStyles();
  const format = useFormat();
  const today = useToday();
  return (
    <View style={[styles.row, { width }]}>
      <Line style={styles.name}>
        <Text variant="caption" tone="text">
          {title}
        </Text>
      </Line>
      {days.map(day => (
        <View
          key={day}
          style={[styles.cell, styles.day, day === today && styles.today]}
        >
          <Text
            variant="caption"
            tone={day === today ? 'brand' : 'text'}
            center
          >
            {capitalise(format.date(day, 'weekdayName'))} {Number(day.slice(8))}
          </Text>
        </View>
      ))}
    </View>
  );
};

const RowName = ({ row: { kind, name, visits } }) => {
  const cover = useStateLook('to_cover');
  if (kind === 'cover') {
    return (
      <StatusChip {...cover} label={joinLabels(cover.label, visits.length)} />
    );
  }
  return (
    <>
      {kind === 'agent' ? (
        <Avatar name={name} />
      ) : (
        <IconCircle icon="office-building-outline" size={30} />
      )}
      <Text variant="caption" tone="text" numberOfLines={3}>
        {name}
      </Text>
    </>
  );
};

export const BoardRow = ({ row, days, ...cells }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View
      role="group"
      aria-label={row.name ?? t('planning.states.to_cover')}
      style={styles.row}
    >
      <Line style={styles.name}>
        <RowName row={row} />
      </Line>
      {days.map((day, column) => (
        <View key={column} style={styles.cell}>
          <BoardCell row={row} day={day} isFirstDay={column === 0} {...cells} />
        </View>
      ))}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  name: { width: '16%', padding: 8 },
  cell: {
    width: '12%',
    gap: 4,
    padding: 5,
    borderStartWidth: 1,
    borderColor: colors.border,
  },
  day: { minHeight: 40, justifyContent: 'center' },
  today: { backgroundColor: colors.brandTint },
}));
