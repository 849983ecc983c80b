import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';
import { Note } from '../../../Controls/Note.js';

/** Says that days before the device's window are on their way, or out of reach. */
export const HistoryNote = ({ isLoading, error, reload }) => {
  const { t } = useTranslation();
  if (isLoading)
    return <Note icon="history">{t('planning.loadingOlder')}</Note>;
  if (!error) return null;
  const retry = (
    <Button
      small
      kind="plain"
      tone="warning"
      title={t('common.tryAgain')}
      onPress={reload}
    />
  );
  return (
    <Note tone="warning" icon="cloud-off-outline" action={retry}>
      {t('common.historyNeedsServer')}
    </Note>
  );
};
