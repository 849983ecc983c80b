import { useUserSession } from '../../../Context/Engine.js';
import { useTranslation } from '../../../Context/Language.js';
import { useRecordSelector } from '../../../Hooks/useRecords.js';
import { Choice } from '../Controls/Choice.js';
import { WriteCard } from '../Controls/WriteCard.js';
import { selectWriteWords } from '../selectors.js';

/** A write that is retried beside the queue. Without a `deferral`, it waits for such a write. */
export const DeferredItem = ({ write }) => {
  const { t } = useTranslation();
  const words = useRecordSelector(selectWriteWords, write, t);
  const { rejectedWrites } = useUserSession();
  const { id, deferral } = write;

  const buttons = deferral && (
    <Choice
      kind="outline"
      title={t('sync.setAside')}
      onPress={() => rejectedWrites.setAside(id)}
    />
  );
  return (
    <WriteCard
      words={words}
      tone="warning"
      reason={t(`sync.deferrals.${deferral ?? 'blocked'}`)}
      buttons={buttons}
    />
  );
};
