import {
  hasUnreadChange,
  isDueAtSite,
} from '@tidyround/domain/planning/instructionReading';
import { byName } from '@tidyround/domain/text/sorting';
import { useToday } from '../../Context/Clock.js';
import { useTranslation } from '../../Context/Language.js';
import { Card } from '../../Controls/Card.js';
import { ShowMore } from '../../Controls/Lists/ShowMore.js';
import { Row } from '../../Controls/Row.js';
import { useMe, useRecordSelector } from '../../Hooks/useRecords.js';
import { useOpen } from '../../Navigation/useOpen.js';

const INITIAL_ROW_COUNT = 2;

const selectChangedSites = (records, user, today) =>
  byName(
    records
      .all('site-instructions')
      .filter(each => hasUnreadChange(records, each, user.id))
      .filter(each => isDueAtSite(records, each, { user, today }))
      .flatMap(({ siteId }) => records.get('sites', siteId) ?? []),
  );

/** For Home: the user's sites whose instructions have changed since they opened them. */
export const ChangedInstructions = () => {
  const { t } = useTranslation();
  const open = useOpen();
  const sites = useRecordSelector(selectChangedSites, useMe(), useToday());
  if (sites.length === 0) return null;
  return (
    <Card isWidget>
      <ShowMore
        items={sites}
        first={INITIAL_ROW_COUNT}
        isDivided
        renderItem={({ id, name }) => (
          <Row
            icon="key-outline"
            tone="warning"
            title={t('notices.assignment.instructionsChanged.title')}
            subtitle={name}
            onPress={() => open('Instructions', { id })}
          />
        )}
      />
    </Card>
  );
};
