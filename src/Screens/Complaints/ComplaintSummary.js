import { useTranslation } from '../../Context/Language.js';
import { Card } from '../../Controls/Card.js';
import { StatusChip } from '../../Controls/Chips.js';
import { Divider, Line } from '../../Controls/Layout.js';
import { Row } from '../../Controls/Row.js';
import { Text } from '../../Controls/Text.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useRecord, useRecordSelector } from '../../Hooks/useRecords.js';
import { useOpenPage } from '../../Navigation/useOpenPage.js';
import { RequestStatus } from '../Requests/Controls/RequestStatus.js';
import { Assignee } from '../Requests/Pages/Assignee.js';
import { formatFixTime } from './formatFixTime.js';
import { selectFixMinutes } from './selectors.js';

export const ComplaintSummary = ({ complaint, isProcessor }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { subject, description, complainant, siteId, dueOn } = complaint;
  const site = useRecord('sites', siteId);
  const openSite = useOpenPage('sites', siteId);
  const fixMin = useRecordSelector(selectFixMinutes, complaint);

  return (
    <Card>
      <Text variant="heading">{subject}</Text>
      <Line wrap gap={6}>
        <RequestStatus request={complaint} />
        {Boolean(dueOn) && (
          <StatusChip
            icon="calendar-outline"
            tone="muted"
            label={t('interventions.due', { day: format.day(dueOn) })}
          />
        )}
        {fixMin !== null && (
          <StatusChip
            icon="timer-outline"
            tone="good"
            label={t('complaints.fixedIn', {
              duration: formatFixTime(t, fixMin),
            })}
          />
        )}
      </Line>
      {Boolean(description) && <Text selectable>{description}</Text>}
      <Divider />
      <Row
        icon="office-building-outline"
        title={site?.name}
        subtitle={t('complaints.from', { name: complainant })}
        onPress={openSite}
      />
      <Assignee request={complaint} isProcessor={isProcessor} />
    </Card>
  );
};
