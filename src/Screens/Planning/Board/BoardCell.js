import { StyleSheet } from 'react-native';
import { useTranslation } from '../../../Context/Language.js';
import { StatusChip } from '../../../Controls/Chips.js';
import { Icon } from '../../../Controls/Icon.js';
import { ShowMore } from '../../../Controls/Lists/ShowMore.js';
import { joinLabels } from '../../../Controls/Text.js';
import { Touchable } from '../../../Controls/Touchable.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { TARGET } from '../../../Themes/metrics.js';
import { getVisitProps } from '../getVisitProps.js';
import { VisitBlock } from './VisitBlock.js';

const FIRST_VISITS = 5;

/** One row's day: its visits, or a button that plans one. The first day also holds last night's shifts. */
export const BoardCell = ({
  row,
  day,
  isFirstDay,
  formatLastContact,
  onPlan,
}) => {
  const { t } = useTranslation();
  const dayName = useFormat().date(day, 'weekday');
  const visits = row.visits.filter(
    ({ date }) => date === day || (isFirstDay && date < day),
  );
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
            {...getVisitProps(visit)}
            rowKind={row.kind}
            rowId={row.id}
            isCarriedOver={visit.date < day}
            formatLastContact={formatLastContact}
          />
        )}
      />
    </>
  );
};

const styles = StyleSheet.create({
  empty: {
    flex: 1,
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
