import { getReportSiteId } from '@tidyround/domain/reports/action';
import { capitalise } from '@tidyround/domain/translations/formats';
import { RecordName } from '../../../Controls/RecordName.js';
import { useRecordSelector } from '../../../Hooks/useRecords.js';
import { ReportMarks, ReportPicture } from './ReportItem.js';

const SiteCell = ({ report }) => (
  <RecordName entity="sites" id={useRecordSelector(getReportSiteId, report)} />
);

export const buildReportColumns = (t, format) => [
  { width: 60, render: report => <ReportPicture report={report} size={44} /> },
  {
    title: t('fieldNames.title'),
    flex: 2,
    isMain: true,
    render: ({ title }) => title,
  },
  {
    title: t('fieldNames.siteId'),
    render: report => <SiteCell report={report} />,
  },
  {
    title: t('reports.author'),
    render: ({ authorId }) => <RecordName entity="users" id={authorId} />,
  },
  {
    title: t('fieldNames.date'),
    flex: 1.4,
    render: ({ createdAt }) => capitalise(format.dayAndTime(createdAt)),
  },
  {
    title: t('fieldNames.photoIds'),
    width: 80,
    isNumeric: true,
    render: ({ photoIds }) => photoIds.length || '–',
  },
  { flex: 1.2, render: report => <ReportMarks report={report} /> },
];
