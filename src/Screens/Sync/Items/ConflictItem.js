import { useUserSession } from '../../../Context/Engine.js';
import { useTranslation } from '../../../Context/Language.js';
import { getContestedFields } from '../../../Controllers/Sync/rejectedWrites.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import {
  useMe,
  useRecord,
  useRecordSelector,
} from '../../../Hooks/useRecords.js';
import { Choice } from '../Controls/Choice.js';
import { BothValues } from '../Controls/ValueBox.js';
import { WriteCard } from '../Controls/WriteCard.js';
import { selectWriteWords } from '../selectors.js';

/** An edit that lost against a later one. */
export const ConflictItem = ({ write }) => {
  const { t } = useTranslation();
  const words = useRecordSelector(selectWriteWords, write, t);
  const { rejectedWrites } = useUserSession();
  const me = useMe();
  const format = useFormat();
  const { id, current } = write;
  const lastEditor = useRecord('users', current.updatedBy);

  const editor = current.updatedBy !== me.id && lastEditor;
  const reason = t(editor ? 'sync.changedBy' : 'sync.changedElsewhere', {
    person: editor?.displayName,
    when: format.dayAndTime(current.updatedAt),
  });
  const buttons = (
    <>
      <Choice
        kind="outline"
        title={t('sync.keepCurrent')}
        onPress={() => rejectedWrites.keepCurrent(id)}
      />
      <Choice
        title={t('sync.useMine')}
        onPress={() => rejectedWrites.preferMine(id)}
      />
    </>
  );
  return (
    <WriteCard
      words={words}
      icon="alert-circle-outline"
      reason={reason}
      buttons={buttons}
    >
      <BothValues
        write={write}
        others={getContestedFields(write).map(name => [name, current[name]])}
        whose="current"
      />
    </WriteCard>
  );
};
