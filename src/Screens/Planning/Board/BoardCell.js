import { useTheme } from '@rneui/themed';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../../Context/Language.js';
import { StatusChip } from '../../../Controls/Chips.js';
import { Icon } from '../../../Controls/Icon.js';
import { Line } from '../../../Controls/Layout.js';
import { ShowMore } from '../../../Controls/Lists/ShowMore.js';
import { Text, joinLabels } from '../../../Controls/Text.js';
import { Touchable } from '../../../Controls/Touchable.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { RADIUS, TARGET } from '../../../Themes/metrics.js';
import { useStateLook } from '../Controls/VisitState.js';
import { VisitSyncMark } from '../Controls/VisitSyncMark.js';
import { useOpenVisit } from '../useOpenVisit.js';
import { slotText, usePlanWords } from '../usePlanWords.js';

const FIRST_VISITS = 5;
const ORDINARY_STATES = ['planned', 'done', 'unknown'];

// Each pull creates new visit objects, so `memo` is given their fields instead.
const VisitBlock = memo(function VisitBlock({
  rowKind,
  dayName,
  contact,
  ...visit
}) {
  const { colors } = useTheme().theme;
  const words = usePlanWords();
  const openVisit = useOpenVisit();
  const { assignment, state } = visit;
  const { label, icon, tone } = useStateLook(state);
  const subject =
    rowKind === 'site' ? words.crew(assignment) : words.site(assignment);
  const remark = rowKind === 'cover' ? words.crew(assignment) : label;
  const lines = [subject, !ORDINARY_STATES.includes(state) && remark, contact];

  return (
    <Touchable
      label={joinLabels(
        dayName,
        slotText(assignment),
        ...new Set([...lines, label]),
      )}
      onPress={() => openVisit(visit)}
      style={[styles.block, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Line gap={2}>
        {state !== 'planned' && <Icon name={icon} size={13} tone={tone} />}
        <Text
          variant="small"
          tone={tone}
          style={state === 'cancelled' && styles.struck}
        >
          {slotText(assignment)}
        </Text>
      </Line>
      {lines.filter(Boolean).map((line, index) => (
        <Text
          key={index}
          variant="small"
          tone={tone}
          numberOfLines={2}
          style={styles.plain}
        >
          {line}
        </Text>
      ))}
      <VisitSyncMark visit={visit} isIconOnly />
    </Touchable>
  );
});

/** One row's day: its visits, or a button that plans one. */
export const BoardCell = ({ row, day, lastContactOf, onPlan }) => {
  const { t } = useTranslation();
  const dayName = useFormat().date(day, 'weekday');
  const visits = row.visits.filter(({ date }) => date === day);
  const isAbsent = row.absentDays?.includes(day);

  if (visits.length === 0 && !isAbsent && onPlan && row.kind !== 'cover') {
    return (
      <Touchable
        label={joinLabels(t('planning.new'), row.name, dayName)}
        onPress={() => onPlan({ date: day, [`${row.kind}Id`]: row.id })}
        style={styles.empty}
      >
        {({ hovered, focused }) => (
          <Icon name="plus" tone={hovered || focused ? 'brand' : 'border'} />
        )}
      </Touchable>
    );
  }
  return (
    <>
      {isAbsent && (
        <StatusChip
          icon="account-off-outline"
          tone="muted"
          label={t('planning.absent')}
        />
      )}
      <ShowMore
        items={visits}
        first={FIRST_VISITS}
        renderItem={visit => (
          <VisitBlock
            {...visit}
            rowKind={row.kind}
            dayName={dayName}
            contact={
              visit.state === 'no_start' &&
              lastContactOf(visit.assignment.agentIds)
            }
          />
        )}
      />
    </>
  );
};

const styles = StyleSheet.create({
  block: {
    minHeight: TARGET,
    justifyContent: 'center',
    paddingHorizontal: 6,
    paddingVertical: 4,
    borderRadius: RADIUS.field,
  },
  plain: { fontWeight: '400' },
  struck: { textDecorationLine: 'line-through' },
  empty: {
    flex: 1,
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
