import { useTranslation } from '../../Context/Language.js';
import { Column } from '../../Controls/Layout.js';
import { ProgressBar } from '../../Controls/ProgressBar.js';
import { Text } from '../../Controls/Text.js';

export const ZipProgress = ({ progress: { done, total } }) => {
  const { t } = useTranslation();
  return (
    <Column gap={8} role="status">
      <Text>
        {total > 0
          ? t('clientReports.progress', { done, total })
          : t('common.loading')}
      </Text>
      <ProgressBar value={done / total} />
    </Column>
  );
};
