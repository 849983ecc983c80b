import { useNavigation } from '@react-navigation/native';
import { capitalise } from '@tidyround/domain/translations/formats';
import { memo } from 'react';
import { useTranslation } from '../../../Context/Language.js';
import { Card } from '../../../Controls/Card.js';
import { StatusChip } from '../../../Controls/Chips.js';
import { Icon } from '../../../Controls/Icon.js';
import { Column, Line } from '../../../Controls/Layout.js';
import {
  Thumbnail,
  ThumbnailFrame,
} from '../../../Controls/Photos/Thumbnail.js';
import { SyncMark } from '../../../Controls/Sync/SyncMark.js';
import { Text, joinLabels } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useRecordSelector } from '../../../Hooks/useRecords.js';
import { ActionMark } from '../Controls/ActionMark.js';
import { EditedMark } from '../Controls/EditedMark.js';
import { selectReportRow } from '../selectors.js';

const PicturePlaceholder = memo(function PicturePlaceholder({ size }) {
  return (
    <ThumbnailFrame size={size}>
      <Icon name="file-document-outline" size={26} tone="brand" />
    </ThumbnailFrame>
  );
});

export const ReportPicture = ({ report: { photoIds }, size }) =>
  photoIds.length > 0 ? (
    <Thumbnail id={photoIds[0]} size={size} />
  ) : (
    <PicturePlaceholder size={size} />
  );

export const ReportMarks = ({ report }) => {
  const { t } = useTranslation();
  const { id, flags, history } = report;
  return (
    <>
      {report.needsAction && <ActionMark report={report} />}
      {flags.length > 0 && (
        <StatusChip
          icon="flag-outline"
          tone="warning"
          label={t('reports.flagged')}
        />
      )}
      {history.length > 0 && <EditedMark />}
      <SyncMark id={id} />
    </>
  );
};

export const ReportItem = memo(function ReportItem({ id, hidesSite }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const format = useFormat();
  const row = useRecordSelector(selectReportRow, id);
  if (!row) return null;

  const { report, authorName, siteName } = row;
  const photoCount = report.photoIds.length;
  return (
    <Card onPress={() => navigation.navigate('Report', { id })}>
      <Line gap={12}>
        <ReportPicture report={report} size={60} />
        <Column fill gap={2}>
          <Text variant="title" numberOfLines={2}>
            {report.title}
          </Text>
          <Text variant="secondary" numberOfLines={1}>
            {joinLabels(!hidesSite && siteName, authorName)}
          </Text>
          <Line spread wrap gap={4}>
            <Text variant="secondary">
              {joinLabels(
                capitalise(format.dayAndTime(report.createdAt)),
                photoCount > 1 && t('sync.photoCount', { count: photoCount }),
              )}
            </Text>
            <ReportMarks report={report} />
          </Line>
        </Column>
      </Line>
    </Card>
  );
});
