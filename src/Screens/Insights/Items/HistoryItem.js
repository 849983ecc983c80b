import { capitalise } from '@tidyround/domain/translations/formats';
import { useTranslation } from '../../../Context/Language.js';
import { StatusChip } from '../../../Controls/Chips.js';
import { Row } from '../../../Controls/Row.js';
import { ScoreRing } from '../../../Controls/ScoreRing.js';
import { joinLabels } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useRecord, useRecordSelector } from '../../../Hooks/useRecords.js';
import { useOpen } from '../../../Navigation/useOpen.js';
import { OrderStatus } from '../../Orders/Controls/OrderStatus.js';
import { ReportPicture } from '../../Reports/Items/ReportItem.js';
import { RequestStatus } from '../../Requests/Controls/RequestStatus.js';
import { selectCrewNames } from '../selectors.js';

const LOOKS = {
  done: { icon: 'check', tone: 'good' },
  late: { icon: 'clock-alert-outline', tone: 'warning' },
  missed: { icon: 'close', tone: 'bad' },
  cancelled: { icon: 'cancel', tone: 'muted' },
  closed: { icon: 'lock-outline', tone: 'muted' },
  to_reschedule: { icon: 'calendar-arrow-right', tone: 'warning' },
  unfinished: { icon: 'play', tone: 'brand' },
  unrecorded: { icon: 'minus', tone: 'muted' },
  open: { icon: 'clock-outline', tone: 'muted' },
};

const Outcome = ({ visit: { outcome, isOnTime } }) => {
  const { t } = useTranslation();
  const name = outcome === 'done' && isOnTime === false ? 'late' : outcome;
  return <StatusChip label={t(`insights.outcomes.${name}`)} {...LOOKS[name]} />;
};

const ROWS = {
  visits: visit => ({
    icon: 'calendar-check-outline',
    detail: `${visit.start}–${visit.end}`,
    status: <Outcome visit={visit} />,
    people: visit.agentIds,
    target: ['Visit', { id: visit.assignmentId, date: visit.date }],
  }),
  extraJobs: ({ id, agentIds }, t) => ({
    icon: 'broom',
    detail: t('insights.extraWork'),
    people: agentIds,
    target: ['Intervention', { id }],
  }),
  checks: ({ id, score, agentId }, t) => ({
    leading: <ScoreRing score={score} size={38} />,
    detail: t('insights.check'),
    people: [agentId],
    target: ['Check', { id }],
  }),
  orders: order => ({
    icon: 'package-variant-closed',
    status: <OrderStatus order={order} />,
    people: [order.authorId],
    target: ['Order', { id: order.id }],
  }),
  requests: (request, t) => ({
    icon: 'message-alert-outline',
    title: t('requests.request'),
    status: <RequestStatus request={request} />,
    people: [request.authorId],
    target: ['Request', { id: request.id }],
  }),
  complaints: complaint => ({
    icon: 'account-alert-outline',
    title: complaint.subject,
    detail: complaint.complainant,
    status: <RequestStatus request={complaint} />,
    people: [],
    target: ['Request', { id: complaint.id }],
  }),
  reports: report => ({
    leading: <ReportPicture report={report} size={38} />,
    people: [report.authorId],
    target: ['Report', { id: report.id }],
  }),
};

/** `showsSite` is for a list that spans sites. */
export const HistoryItem = ({ entry, showsSite }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpen();
  const { detail, people, target, ...row } = ROWS[entry.kind](entry, t);
  const site = useRecord('sites', entry.siteId);
  const sector = useRecord('sectors', entry.sectorId);
  const names = useRecordSelector(selectCrewNames, people, entry.absentIds, t);
  const timeLine = joinLabels(capitalise(format.day(entry.date)), detail);
  return (
    <Row
      title={entry.title ?? (showsSite || !sector ? site : sector)?.name}
      {...row}
      subtitle={[timeLine, names].filter(Boolean).join('\n')}
      onPress={() => open(...target)}
    />
  );
};
