import { useUserSession } from '../../../Context/Engine.js';
import { contestedFields } from '../../../Controllers/Sync/rejectedWrites.js';
import { useMe } from '../../../Hooks/useRecords.js';
import { Choice } from '../Controls/Choice.js';
import { BothValues } from '../Controls/ValueBox.js';
import { WriteCard } from '../Controls/WriteCard.js';
import { useWording } from '../useWording.js';
import { wordWrite } from '../wordWrite.js';

/** An edit that lost against a later one. */
export const ConflictItem = ({ write }) => {
  const wording = useWording();
  const { rejectedWrites } = useUserSession();
  const me = useMe();
  const { t, format, records } = wording;
  const { id, current } = write;

  const editor =
    current.updatedBy !== me.id && records.get('users', current.updatedBy);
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
      words={wordWrite(write, wording)}
      icon="alert-circle-outline"
      reason={reason}
      buttons={buttons}
    >
      <BothValues
        write={write}
        others={contestedFields(write).map(name => [name, current[name]])}
        whose="current"
      />
    </WriteCard>
  );
};
