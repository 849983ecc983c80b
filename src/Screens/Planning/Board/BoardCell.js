import { useContext, useState } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../Context/Language.js';
import { Icon } from '../../../Controls/Icon.js';
import { Text, joinLabels } from '../../../Controls/Text.js';
import { Touchable } from '../../../Controls/Touchable.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { BoardContext } from './BoardContext.js';
import { useBlockStyles } from './useBlockStyles.js';
import { VisitBlock } from './VisitBlock.js';

const MAX_COLLAPSED_VISITS = 4;

const PlanButton = ({ row, date }) => {
  const styles = useBlockStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const { isDense, handlers } = useContext(BoardContext);
  return (
    <Touchable
      label={joinLabels(
        t('planning.new'),
        row.name,
        format.date(date, 'weekday'),
      )}
      onPress={() => handlers.onPlan({ date, [`${row.kind}Id`]: row.id })}
      style={[isDense ? styles.dense : styles.touch, styles.planButton]}
    >
      {({ hovered, focused }) => {
        if (hovered || focused)
          return <Icon name="plus" size={16} tone="brand" />;
        return !isDense && <Icon name="plus" tone="border" />;
      }}
    </Touchable>
  );
};

const AbsenceBlock = ({ kind }) => {
  const styles = useBlockStyles();
  const { t } = useTranslation();
  return (
    <View style={[styles.block, styles.dense, styles.absence]}>
      <Icon
        name={kind === 'paid_leave' ? 'beach' : 'account-off-outline'}
        size={13}
        tone="muted"
      />
      <Text
        variant="small"
        tone="muted"
        numberOfLines={1}
        style={styles.regular}
      >
        {t(`requests.absenceKinds.${kind}`)}
      </Text>
    </View>
  );
};

/** One row's day: its visits, or a button that plans one. The first day also holds last night's shifts. */
export const BoardCell = ({ row, date, isFirstDay, highlights }) => {
  const styles = useBlockStyles();
  const { t } = useTranslation();
  const { isDense, canPlan } = useContext(BoardContext);
  // Cells are recycled, so the state names the cell that it belongs to.
  const [expandedKey, setExpandedKey] = useState(null);
  const cellKey = `${row.id} ${date}`;
  const visits = row.visits.filter(
    visit => visit.date === date || (isFirstDay && visit.date < date),
  );
  const absenceKind = row.absenceKinds?.[date];

  if (visits.length === 0 && !absenceKind) {
    return (
      canPlan && row.kind !== 'cover' && <PlanButton row={row} date={date} />
    );
  }
  const isCollapsed =
    visits.length > MAX_COLLAPSED_VISITS && expandedKey !== cellKey;
  const shownVisits = isCollapsed
    ? visits.slice(0, MAX_COLLAPSED_VISITS - 1)
    : visits;
  return (
    <>
      {absenceKind && <AbsenceBlock kind={absenceKind} />}
      {shownVisits.map((visit, index) => (
        <VisitBlock
          key={index}
          visit={visit}
          row={row}
          isCarriedOver={visit.date < date}
          highlights={highlights}
        />
      ))}
      {isCollapsed && (
        <Touchable
          onPress={() => setExpandedKey(cellKey)}
          style={[styles.block, isDense ? styles.dense : styles.touch]}
        >
          <Text variant="small" tone="brand" numberOfLines={1}>
            {t('common.showMore', {
              number: visits.length - shownVisits.length,
            })}
          </Text>
        </Touchable>
      )}
    </>
  );
};
