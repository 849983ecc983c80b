import { useUserSession } from '../../../Context/Engine.js';
import { useTranslation } from '../../../Context/Language.js';
import { useRecordSelector } from '../../../Hooks/useRecords.js';
import { Choice } from '../Controls/Choice.js';
import { BothValues } from '../Controls/ValueBox.js';
import { WriteCard } from '../Controls/WriteCard.js';
import { selectWriteWords } from '../selectors.js';

/** An edit that won over one which its author had not seen. */
export const ReplacedItem = ({ write }) => {
  const { t } = useTranslation();
  const words = useRecordSelector(selectWriteWords, write, t);
  const { rejectedWrites } = useUserSession();
  return (
    <WriteCard
      words={words}
      icon="swap-horizontal"
      tone="brand"
      reason={t('sync.replacedNote')}
      buttons={
        <Choice
          kind="outline"
          title={t('sync.understood')}
          onPress={() => rejectedWrites.dismiss(write.id)}
        />
      }
    >
      <BothValues
        write={write}
        others={Object.entries(write.replaced)}
        whose="replaced"
      />
    </WriteCard>
  );
};
