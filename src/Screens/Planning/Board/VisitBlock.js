import { useTheme } from '@rneui/themed';
import { getStateWithoutProblems } from '@tidyround/domain/planning/visitState';
import { joinList } from '@tidyround/domain/text/joinList';
import { useContext, useEffect, useRef } from 'react';
import { Icon } from '../../../Controls/Icon.js';
import { Line } from '../../../Controls/Layout.js';
import { SYNC_LOOKS, useSyncState } from '../../../Controls/Sync/SyncMark.js';
import { Text, joinLabels } from '../../../Controls/Text.js';
import { Touchable } from '../../../Controls/Touchable.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useStateLook } from '../Controls/VisitState.js';
import { formatSlot } from '../formatSlot.js';
import { BoardContext } from './BoardContext.js';
import { useBlockStyles } from './useBlockStyles.js';

const ORDINARY_STATES = ['planned', 'done', 'unknown'];
const STRUCK_STATES = ['cancelled', 'closed'];

const LONG_PRESS_MS = 350;

/** The attendance of the row's people outranks the visit's own state. */
const getRowState = (visit, row) => {
  if (row.kind === 'cover') return 'to_cover';
  const problem = visit.problems.find(
    ({ userId }) => row.kind === 'site' || userId === row.id,
  );
  return problem?.state ?? getStateWithoutProblems(visit);
};

const SyncIcon = ({ visit }) => {
  const states = [useSyncState(visit.id), useSyncState(visit.assignment.id)];
  const look = SYNC_LOOKS[states.find(state => state !== 'synced')];
  return look ? <Icon name={look.icon} tone={look.tone} size={13} /> : null;
};

export const VisitBlock = ({ visit, row, isCarriedOver, highlights }) => {
  const styles = useBlockStyles();
  const { colors } = useTheme().theme;
  const format = useFormat();
  const { isDense, siteLooks, getUser, handlers } = useContext(BoardContext);
  const blockRef = useRef(null);
  const { id, date, assignment } = visit;
  const state = getRowState(visit, row);
  const { label, icon, tone } = useStateLook(state);
  const isSelected = highlights.selectedIds?.includes(id);
  const isFocusRequested = highlights.focusedId === id;

  useEffect(() => {
    if (!isFocusRequested) return;
    blockRef.current.focus();
    handlers.onFocused();
  }, [isFocusRequested, handlers]);

  const site = siteLooks.get(assignment.siteId);
  const title =
    row.kind === 'site'
      ? joinList(
          assignment.agentIds.map(userId => getUser(userId)?.displayName),
        ) || label
      : site?.name;
  const time = isCarriedOver ? `–${assignment.end}` : assignment.start;
  const textTone = ORDINARY_STATES.includes(state) ? 'text' : tone;
  const textStyle = STRUCK_STATES.includes(state) && styles.struck;
  const hasIcon = state !== 'planned' && row.kind !== 'cover';
  const source = { visit, row };

  return (
    <Touchable
      ref={blockRef}
      label={joinLabels(
        format.date(date, 'weekday'),
        // Voice control finds a button by the words that it shows.
        `${time} ${title}`,
        formatSlot(assignment),
        label,
      )}
      {...(isSelected !== undefined && {
        role: 'checkbox',
        'aria-checked': isSelected,
      })}
      delayPressIn={0}
      delayLongPress={LONG_PRESS_MS}
      onPress={() => handlers.onPress(source)}
      onPressIn={event => handlers.onPressIn(source, event)}
      onPressOut={handlers.onPressOut}
      onLongPress={() => handlers.onLongPress(source)}
      onContextMenu={event => handlers.onContextMenu(source, event)}
      onKeyDownCapture={event => handlers.onKeyDown(source, event)}
      style={[
        styles.block,
        styles.visit,
        isDense ? styles.dense : styles.touch,
        {
          backgroundColor: colors[`${tone}Tint`],
          borderStartColor: site?.color,
        },
        (isSelected || highlights.openId === id) && styles.highlighted,
        highlights.draggedId === id && styles.dragged,
      ]}
    >
      <Line gap={1}>
        {isSelected ? (
          <Icon name="checkbox-marked" size={13} tone="brand" />
        ) : (
          hasIcon && <Icon name={icon} size={13} tone={tone} />
        )}
        <Text variant="small" tone={textTone} style={textStyle}>
          {time}
        </Text>
        <SyncIcon visit={visit} />
      </Line>
      <Text
        variant="small"
        tone={textTone}
        numberOfLines={1}
        style={[textStyle, styles.regular]}
      >
        {title}
      </Text>
    </Touchable>
  );
};
