import { instant } from '@tidyround/domain/records/fields';
import { useUserSession } from '../../../Context/Engine.js';
import { useTranslation } from '../../../Context/Language.js';
import { Thumbnail } from '../../../Controls/Photos/Thumbnail.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { Choice, DiscardChoice } from '../Controls/Choice.js';
import { ValueBox } from '../Controls/ValueBox.js';
import { WriteCard } from '../Controls/WriteCard.js';

// What a user types. Codes and ids may be cut short, and would then mislead.
const TYPED_FIELDS = [
  'title',
  'subject',
  'name',
  'body',
  'description',
  'comment',
  'notes',
  'followUp',
  'text',
  'reason',
  'cancelReason',
];

const DamagedWrite = ({ entry: { id, fields } }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { rejectedWrites } = useUserSession();
  const savedAt = instant.safeParse(fields.updatedAt).data;
  const words = {
    icon: 'file-alert-outline',
    title: t([
      `sync.entities.${fields.path?.split('/')[1]}`,
      'sync.damaged.title',
    ]),
    subject: savedAt && format.dayAndTime(savedAt),
  };

  const buttons = (
    <DiscardChoice
      question={t('sync.discardChange')}
      onDiscard={() => rejectedWrites.discardDamaged(id)}
    />
  );
  return (
    <WriteCard words={words} reason={t('sync.damaged.write')} buttons={buttons}>
      {TYPED_FIELDS.filter(name => fields[name]).map(name => (
        <ValueBox key={name} name={name} value={fields[name]} />
      ))}
    </WriteCard>
  );
};

const DamagedPhoto = ({ entry: { id } }) => {
  const { t } = useTranslation();
  const { photos } = useUserSession();
  const words = { icon: 'camera-outline', title: t('sync.entities.photos') };

  const buttons = (
    <>
      <DiscardChoice
        question={t('sync.discardPhoto')}
        onDiscard={() => photos.discard(id)}
      />
      <Choice title={t('photos.retry')} onPress={() => photos.repair(id)} />
    </>
  );
  return (
    <WriteCard words={words} reason={t('sync.damaged.photo')} buttons={buttons}>
      <Thumbnail id={id} size={104} />
    </WriteCard>
  );
};

/** A queue entry that storage returned corrupt, with what can still be read of it. */
export const DamagedItem = ({ entry }) =>
  entry.kind === 'photo' ? (
    <DamagedPhoto entry={entry} />
  ) : (
    <DamagedWrite entry={entry} />
  );
