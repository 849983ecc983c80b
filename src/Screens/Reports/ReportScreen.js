import { editReport } from '@tidyround/domain/reports/reports';
import { capitalise } from '@tidyround/domain/translations/formats';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Avatar } from '../../Controls/Avatar.js';
import { Button } from '../../Controls/Button.js';
import { Card, Section } from '../../Controls/Card.js';
import { Line } from '../../Controls/Layout.js';
import { Note } from '../../Controls/Note.js';
import { PhotoGrid } from '../../Controls/Photos/PhotoGrid.js';
import { Row } from '../../Controls/Row.js';
import { Screen } from '../../Controls/Screen/Screen.js';
import { withRecord } from '../../Controls/Screen/withRecord.js';
import { SyncMark } from '../../Controls/Sync/SyncMark.js';
import { Text } from '../../Controls/Text.js';
import { toast } from '../../Controls/Toasts.js';
import { useCan } from '../../Hooks/useCommands.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useRecord } from '../../Hooks/useRecords.js';
import { useShareFile } from '../../Hooks/useShareFile.js';
import { selectOutbox } from '../../Redux/selectors.js';
import { LinkedIntervention } from './Pages/LinkedIntervention.js';

const Report = ({ record: report, navigation }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const share = useShareFile();
  const { id, title, body, photoIds, interventionId, flags } = report;
  const author = useRecord('users', report.authorId)?.displayName;
  const edit = useCan(editReport, report) && {
    icon: 'pencil-outline',
    label: t('common.edit'),
    onPress: () => navigation.navigate('ReportForm', { id }),
  };

  // The server makes the PDF, so it must have the report as it shows here.
  const isOnServer = useSelector(
    state => !selectOutbox(state).waiting.some(write => write.recordId === id),
  );
  const sharePdf = () =>
    isOnServer
      ? share(title, 'pdf', { path: `/reports/${id}/pdf` })
      : toast(t('reports.syncFirst'), 'warning');
  const footer = (
    <Button
      fill
      kind="outline"
      icon="file-pdf-box"
      title={t('pdf.share')}
      onPress={sharePdf}
    />
  );

  return (
    <Screen title={t('reports.report')} action={edit} footer={footer}>
      <Card>
        <Line spread wrap>
          <Text variant="heading" selectable>
            {title}
          </Text>
          <SyncMark id={id} always />
        </Line>
        <Row
          leading={<Avatar name={author} size={38} />}
          title={author}
          subtitle={capitalise(format.dayAndTime(report.createdAt))}
        />
      </Card>
      {flags.map(flag => (
        <Note key={flag} tone="warning" icon="flag-outline">
          {t(`reports.flags.${flag}`)}
        </Note>
      ))}
      {interventionId && <LinkedIntervention id={interventionId} />}
      {Boolean(body) && (
        <Section icon="text" title={t('fieldNames.body')}>
          <Text selectable>{body}</Text>
        </Section>
      )}
      {photoIds.length > 0 && (
        <Section
          icon="camera-outline"
          title={t('fieldNames.photoIds')}
          aside={String(photoIds.length)}
        >
          <PhotoGrid ids={photoIds} />
        </Section>
      )}
    </Screen>
  );
};

export const ReportScreen = withRecord('reports', 'reports.report', Report);
