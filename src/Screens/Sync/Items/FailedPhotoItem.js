import { useUserSession } from '../../../Context/Engine.js';
import { Thumbnail } from '../../../Controls/Photos/Thumbnail.js';
import { Choice, DiscardChoice } from '../Controls/Choice.js';
import { WriteCard } from '../Controls/WriteCard.js';
import { useWording } from '../useWording.js';
import { wordUpload } from '../wordWrite.js';

export const FailedPhotoItem = ({ photo }) => {
  const wording = useWording();
  const { photos } = useUserSession();
  const { t } = wording;
  const { id, state } = photo;

  const buttons = (
    <>
      <DiscardChoice
        question={t('sync.discardPhoto')}
        onDiscard={() => photos.discard(id)}
      />
      <Choice title={t('photos.retry')} onPress={() => photos.retry(id)} />
    </>
  );
  return (
    <WriteCard
      words={wordUpload(photo, wording)}
      reason={t(`sync.photoReasons.${state}`)}
      buttons={buttons}
    >
      {state === 'failed' && <Thumbnail id={id} size={104} />}
    </WriteCard>
  );
};
