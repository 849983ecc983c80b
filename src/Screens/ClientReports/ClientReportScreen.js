import { monthOf, periodOr, shiftPeriod } from '@tidyround/domain/time/period';
import { useToday } from '../../Context/Clock.js';
import { useTranslation } from '../../Context/Language.js';
import { Card } from '../../Controls/Card.js';
import { StatusChip } from '../../Controls/Chips.js';
import { Line } from '../../Controls/Layout.js';
import { Note } from '../../Controls/Note.js';
import { PeriodBand } from '../../Controls/PeriodBand.js';
import { Row } from '../../Controls/Row.js';
import { Screen } from '../../Controls/Screen/Screen.js';
import { withRecord } from '../../Controls/Screen/withRecord.js';
import { SharePdfButton } from '../../Controls/SharePdfButton.js';
import { Text, joinLabels } from '../../Controls/Text.js';
import { FromServer } from '../Insights/Controls/FromServer.js';
import { ShareableRecords } from './ShareableRecords.js';
import { useClientReport } from './useClientReport.js';
import { useSharingChanges } from './useSharingChanges.js';

/** `list` is the field of the preview that holds the records. */
const SECTIONS = [
  {
    list: 'complaints',
    entity: 'requests',
    icon: 'message-alert-outline',
    titleKey: 'clientReports.complaints',
    describe: ({ subject, description }) => ({
      title: subject,
      text: description,
    }),
  },
  {
    list: 'checks',
    entity: 'quality-checks',
    icon: 'star-check-outline',
    titleKey: 'insights.checks',
    describe: ({ score, comment, items }) => ({
      title: `${score} / 100`,
      text: [
        comment,
        ...items.map(({ label, note }) => note && joinLabels(label, note)),
      ]
        .filter(Boolean)
        .join('\n'),
    }),
  },
  {
    list: 'extraJobs',
    entity: 'interventions',
    icon: 'broom',
    titleKey: 'insights.extraWork',
    describe: ({ description }) => ({ title: description }),
  },
  {
    list: 'reports',
    entity: 'reports',
    icon: 'file-document-outline',
    titleKey: 'menu.Reports',
    describe: ({ title, body }) => ({ title, text: body }),
  },
];

const VisitTotals = ({ totals: { done, scanned, missed, awaiting } }) => {
  const { t } = useTranslation();
  return (
    <Line wrap gap={6}>
      <StatusChip
        tone="good"
        label={t('insights.doneCount', { count: done })}
      />
      {scanned > 0 && (
        <StatusChip
          tone="brand"
          label={t('clientReports.scannedCount', { count: scanned })}
        />
      )}
      {missed > 0 && (
        <StatusChip
          tone="bad"
          label={t('insights.missedCount', { count: missed })}
        />
      )}
      {awaiting > 0 && (
        <StatusChip
          tone="warning"
          label={t('clientReports.awaitingCount', { count: awaiting })}
        />
      )}
    </Line>
  );
};

const Preview = ({ site, preview, sharing }) => {
  const { t } = useTranslation();
  const hasRecords = SECTIONS.some(({ list }) => preview[list].length > 0);
  return (
    <>
      <Card>
        <Row
          icon="office-building-outline"
          title={site.name}
          subtitle={site.clientName}
        />
        <VisitTotals totals={preview.totals} />
        <Text variant="secondary">{t('clientReports.alwaysIncluded')}</Text>
      </Card>
      <Note icon="lock-outline">
        {hasRecords
          ? t('clientReports.tickHint')
          : t('clientReports.nothingToTick')}
      </Note>
      {SECTIONS.map(({ list, titleKey, ...section }) => (
        <ShareableRecords
          key={list}
          title={t(titleKey)}
          records={preview[list]}
          sharing={sharing}
          {...section}
        />
      ))}
    </>
  );
};

const ClientReport = ({ record: site, route, navigation }) => {
  const { t } = useTranslation();
  const lastMonth = shiftPeriod(monthOf(useToday()), -1);
  const period = periodOr(lastMonth, route.params);
  const query = useClientReport(site.id, period);
  const sharing = useSharingChanges({ onFailure: query.reload });

  return (
    <Screen
      title={t('clientReports.report')}
      band={<PeriodBand period={period} onChange={navigation.setParams} />}
      footer={
        <SharePdfButton
          entity="sites"
          id={site.id}
          params={period}
          fileName={`${site.name} ${period.from} ${period.to}`}
          disabled={sharing.isSaving}
        />
      }
    >
      <FromServer query={query}>
        <Preview site={site} preview={query.data} sharing={sharing} />
      </FromServer>
    </Screen>
  );
};

export const ClientReportScreen = withRecord(
  'sites',
  'clientReports.report',
  ClientReport,
);
