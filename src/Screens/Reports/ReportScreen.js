import { editReport } from '@tidyround/domain/reports/reports';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../Controls/Avatar.js';
import { Card, Section } from '../../Controls/Card.js';
import { PhotoGrid } from '../../Controls/Photos/PhotoGrid.js';
import { Row } from '../../Controls/Row.js';
import { Screen } from '../../Controls/Screen/Screen.js';
import { withRecord } from '../../Controls/Screen/withRecord.js';
import { SyncMark } from '../../Controls/Sync/SyncMark.js';
import { Text } from '../../Controls/Text.js';
import { useCan } from '../../Hooks/useCommands.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useRecord } from '../../Hooks/useRecords.js';

const Report = ({ record: report, navigation }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, title, body, photoIds } = report;
  const author = useRecord('users', report.authorId)?.displayName;
  const edit = useCan(editReport, report) && {
    icon: 'pencil-outline',
    label: t('common.edit'),
    onPress: () => navigation.navigate('ReportForm', { id }),
  };

  return (
    <Screen title={t('reports.report')} action={edit}>
      <Card>
        <Text variant="heading">{title}</Text>
        <Row
          leading={<Avatar name={author} size={38} />}
          title={author}
          subtitle={format.dayAndTime(report.createdAt)}
          aside={<SyncMark id={id} always />}
        />
      </Card>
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
