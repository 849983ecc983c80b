import { createAdHoc } from '@tidyround/domain/interventions/adHoc';
import { signCheck } from '@tidyround/domain/quality/checks';
import { getSignedContent } from '@tidyround/domain/quality/signedVersion';
import { createReport, handleReport } from '@tidyround/domain/reports/reports';
import { createRequest } from '@tidyround/domain/requests/filing';
import { editSite } from '@tidyround/domain/sites/sites';

const logComplaint = ({ place, text, today }) => [
  createRequest,
  {
    type: 'incident',
    siteId: place.siteId,
    subject: text,
    complainant: 'A tenant',
    dueOn: today,
  },
];

const planRework = ({ any, place, agentId, text }) => [
  createAdHoc,
  {
    ...place,
    agentIds: [agentId],
    description: text,
    requestId: any('requests')?.id,
  },
];

const reportDamage = ({ place, text }) => [
  createReport,
  { title: text, siteId: place.siteId, needsAction: true },
];

const handleAnyReport = ({ any, random }) => {
  const report = any('reports');
  return (
    report && [handleReport, { id: report.id, handled: random.chance(0.7) }]
  );
};

const signAnyCheck = ({ any, random }) => {
  const check = any('quality-checks');
  const answer = random.oneOf([{ path: 'M0 9L20 0L40 9' }, { declined: true }]);
  return (
    check && [
      signCheck,
      {
        id: check.id,
        signature: { name: 'A tenant', ...answer },
        base: getSignedContent(check),
      },
    ]
  );
};

const scheduleInspections = ({ place, random }) => [
  editSite,
  { id: place.siteId, inspectEveryDays: random.between(1, 30) },
];

export const COMPLAINT_ACTIONS = [
  logComplaint,
  planRework,
  reportDamage,
  handleAnyReport,
  signAnyCheck,
  scheduleInspections,
];
