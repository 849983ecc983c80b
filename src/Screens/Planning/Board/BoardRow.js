import isEqual from 'fast-deep-equal';
import { memo, useContext } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../Context/Language.js';
import { BoardCell } from './BoardCell.js';
import { BoardContext } from './BoardContext.js';
import { CoverRowName, RowName } from './RowName.js';
import { useGridStyles } from './useGridStyles.js';

/**
 * `highlights` is `{ selectedIds, openId, draggedId, focusedId }` and `dropTarget`
 * is `{ date, isValid }`, both narrowed to this row. Rows are rebuilt after every
 * change, so they are compared by value.
 */
export const BoardRow = memo(function BoardRow({
  row,
  highlights,
  dropTarget,
}) {
  const styles = useGridStyles();
  const { t } = useTranslation();
  const { columns } = useContext(BoardContext);
  const dropStyle = dropTarget?.isValid
    ? styles.acceptsDrop
    : styles.refusesDrop;
  return (
    <View
      role="group"
      aria-label={row.name ?? t('planning.states.to_cover')}
      style={styles.row}
    >
      {row.kind === 'cover' ? (
        <CoverRowName count={row.visits.length} />
      ) : (
        <RowName row={row} />
      )}
      {columns.map(({ date, isNarrow }, index) => (
        <View
          key={index}
          style={[
            styles.cell,
            isNarrow && styles.narrowCell,
            dropTarget?.date === date && dropStyle,
          ]}
        >
          <BoardCell
            row={row}
            date={date}
            isFirstDay={index === 0}
            highlights={highlights}
          />
        </View>
      ))}
    </View>
  );
}, isEqual);
