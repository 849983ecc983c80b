import { useUserSession } from '../../../Context/Engine.js';
import { Choice } from '../Controls/Choice.js';
import { BothValues } from '../Controls/ValueBox.js';
import { WriteCard } from '../Controls/WriteCard.js';
import { useWording } from '../useWording.js';
import { wordWrite } from '../wordWrite.js';

/** An edit that won over one which its author had not seen. */
export const ReplacedItem = ({ write }) => {
  const wording = useWording();
  const { rejectedWrites } = useUserSession();
  const { t } = wording;
  return (
    <WriteCard
      words={wordWrite(write, wording)}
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
