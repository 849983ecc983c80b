import { isLead } from '@tidyround/domain/people/roles';
import { editReport } from '@tidyround/domain/reports/reports';
import { capitalise } from '@tidyround/domain/translations/formats';
import { useTranslation } from '../../Context/Language.js';
import { Card, Section } from '../../Controls/Card.js';
import { Line } from '../../Controls/Layout.js';
import { Note } from '../../Controls/Note.js';
import { PersonRow } from '../../Controls/PersonRow.js';
import { PhotoSection } from '../../Controls/Photos/PhotoSection.js';
import { Screen } from '../../Controls/Screen/Screen.js';
import { withRecord } from '../../Controls/Screen/withRecord.js';
import { SharePdfButton } from '../../Controls/SharePdfButton.js';
import { SyncMark } from '../../Controls/Sync/SyncMark.js';
import { Text } from '../../Controls/Text.js';
import { useCan } from '../../Hooks/useCommands.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useMe } from '../../Hooks/useRecords.js';
import { ClientSharing } from '../ClientReports/ClientSharing.js';
import { ReworkSummary } from '../Rework/ReworkSummary.js';
import { EditedMark } from './Controls/EditedMark.js';
import { EarlierVersions } from './Pages/EarlierVersions.js';
import { LinkedIntervention } from './Pages/LinkedIntervention.js';
import { NamedSite } from './Pages/NamedSite.js';
import { ReportActions } from './Pages/ReportActions.js';

const Report = ({ record: report, navigation }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, title, body, photoIds, interventionId, flags } = report;
  const me = useMe();
  const edit = useCan(editReport, report) && {
    icon: 'pencil-outline',
    label: t('common.edit'),
    onPress: () => navigation.navigate('ReportForm', { id }),
  };

  const footer = <SharePdfButton entity="reports" id={id} fileName={title} />;

  return (
    <Screen title={t('reports.report')} action={edit} footer={footer}>
      <Card>
        <Line spread wrap>
          <Text variant="heading" selectable>
            {title}
          </Text>
          <SyncMark id={id} always />
        </Line>
        <PersonRow
          userId={report.authorId}
          subtitle={capitalise(format.dayAndTime(report.createdAt))}
          status={report.history.length > 0 && <EditedMark />}
        />
      </Card>
      {flags.map(flag => (
        <Note key={flag} tone="warning" icon="flag-outline">
          {t(`reports.flags.${flag}`)}
        </Note>
      ))}
      {interventionId ? (
        <LinkedIntervention id={interventionId} />
      ) : (
        <NamedSite report={report} />
      )}
      {Boolean(body) && (
        <Section icon="text" title={t('fieldNames.body')}>
          <Text selectable>{body}</Text>
        </Section>
      )}
      {isLead(me) ? (
        <ReworkSummary source={report} linkField="reportId" />
      ) : (
        <PhotoSection ids={photoIds} />
      )}
      <ReportActions report={report} />
      <ClientSharing entity="reports" record={report} />
      <EarlierVersions history={report.history} />
    </Screen>
  );
};

export const ReportScreen = withRecord('reports', 'reports.report', Report);
