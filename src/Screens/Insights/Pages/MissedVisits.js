import { capitalise } from '@tidyround/domain/translations/formats';
import { useTranslation } from '../../../Context/Language.js';
import { ShowMore } from '../../../Controls/Lists/ShowMore.js';
import { Row } from '../../../Controls/Row.js';
import { joinLabels } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useRecords } from '../../../Hooks/useRecords.js';
import { useOpen } from '../../../Navigation/useOpen.js';
import { Panel } from '../Controls/Grid.js';
import { wordPeople } from '../wording.js';

export const MissedVisits = ({ figures: { missedVisits } }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const records = useRecords();
  const open = useOpen();

  const renderItem = ({ assignmentId, siteId, agentIds, date, start }) => (
    <Row
      title={records.get('sites', siteId)?.name}
      subtitle={joinLabels(
        `${capitalise(format.day(date))} ${start}`,
        wordPeople(agentIds, records),
      )}
      onPress={() => open('Visit', { id: assignmentId, date })}
    />
  );
  return (
    <Panel
      icon="calendar-remove-outline"
      title={t('insights.latestMissed')}
      empty={missedVisits.length === 0 && t('insights.noneMissed')}
    >
      <ShowMore
        isDivided
        first={3}
        items={missedVisits}
        renderItem={renderItem}
      />
    </Panel>
  );
};
