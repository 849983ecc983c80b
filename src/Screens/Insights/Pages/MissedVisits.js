import { capitalise } from '@tidyround/domain/translations/formats';
import { useTranslation } from '../../../Context/Language.js';
import { ShowMore } from '../../../Controls/Lists/ShowMore.js';
import { Row } from '../../../Controls/Row.js';
import { joinLabels } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useRecord, useRecordSelector } from '../../../Hooks/useRecords.js';
import { useOpen } from '../../../Navigation/useOpen.js';
import { Panel } from '../Controls/Grid.js';
import { selectCrewNames } from '../selectors.js';

const MissedVisit = ({
  assignmentId,
  siteId,
  agentIds,
  absentIds,
  date,
  start,
}) => {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpen();
  const site = useRecord('sites', siteId);
  const names = useRecordSelector(selectCrewNames, agentIds, absentIds, t);
  return (
    <Row
      title={site?.name}
      subtitle={joinLabels(`${capitalise(format.day(date))} ${start}`, names)}
      onPress={() => open('Visit', { id: assignmentId, date })}
    />
  );
};

export const MissedVisits = ({ figures: { missedVisits } }) => {
  const { t } = useTranslation();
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
        renderItem={visit => <MissedVisit {...visit} />}
      />
    </Panel>
  );
};
