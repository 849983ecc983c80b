import { Fragment, useState } from 'react';
import { pollProgress } from '../../API/pollProgress.js';
import { useToday } from '../../Context/Clock.js';
import { useUserSession } from '../../Context/Engine.js';
import { useTranslation } from '../../Context/Language.js';
import { Button } from '../../Controls/Button.js';
import { Card } from '../../Controls/Card.js';
import { Column, Divider } from '../../Controls/Layout.js';
import { Note } from '../../Controls/Note.js';
import { ProgressBar } from '../../Controls/ProgressBar.js';
import { Row } from '../../Controls/Row.js';
import { Screen } from '../../Controls/Screen/Screen.js';
import { Text } from '../../Controls/Text.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useShareFile } from '../../Hooks/useShareFile.js';

const CONTENT_ICONS = {
  lists: 'file-table-outline',
  records: 'history',
  photos: 'image-multiple-outline',
};

const useExport = () => {
  const { api } = useUserSession();
  const shareFile = useShareFile();
  const today = useToday();
  const [progress, setProgress] = useState(null);

  const shareExport = async () => {
    setProgress({ step: 'records', done: 0, total: 1 });
    await pollProgress(
      { api, path: '/export/progress', onProgress: setProgress },
      reportProgress =>
        shareFile(`Tidyround ${today}`, 'zip', {
          path: '/export',
          isLarge: true,
          timeout: 0,
          onDownloadProgress: ({ loaded, total }) =>
            reportProgress({ step: 'downloading', done: loaded, total }),
        }),
    );
    setProgress(null);
  };

  return { progress, shareExport };
};

const ExportProgress = ({ progress: { step, done, total = 0 } }) => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Column fill gap={8} role="status">
      <Text>
        {t(`dataExport.steps.${step}`, {
          done: format.number(done),
          total: format.number(total),
        })}
      </Text>
      <ProgressBar value={total ? done / total : 0} />
    </Column>
  );
};

export const ExportScreen = () => {
  const { t } = useTranslation();
  const { progress, shareExport } = useExport();
  const footer = progress ? (
    <ExportProgress progress={progress} />
  ) : (
    <Button
      fill
      icon="folder-zip-outline"
      title={t('dataExport.download')}
      onPress={shareExport}
    />
  );

  return (
    <Screen title={t('dataExport.title')} footer={footer}>
      <Card>
        {Object.entries(CONTENT_ICONS).map(([name, icon], index) => (
          <Fragment key={name}>
            {index > 0 && <Divider />}
            <Row
              icon={icon}
              title={t(`dataExport.${name}.title`)}
              subtitle={t(`dataExport.${name}.summary`)}
            />
          </Fragment>
        ))}
      </Card>
      <Note tone="warning">{t('dataExport.privacy')}</Note>
      <Text variant="secondary" center>
        {t('dataExport.sizeHint')}
      </Text>
    </Screen>
  );
};
