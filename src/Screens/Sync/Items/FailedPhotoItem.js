import { useUserSession } from '../../../Context/Engine.js';
import { useTranslation } from '../../../Context/Language.js';
import { Thumbnail } from '../../../Controls/Photos/Thumbnail.js';
import { useRecordSelector } from '../../../Hooks/useRecords.js';
import { Choice, DiscardChoice } from '../Controls/Choice.js';
import { WriteCard } from '../Controls/WriteCard.js';
import { selectUploadWords } from '../selectors.js';

export const FailedPhotoItem = ({ photo }) => {
  const { t } = useTranslation();
  const words = useRecordSelector(selectUploadWords, photo, t);
  const { photos } = useUserSession();
  const { id, state, ownerType } = photo;
  const canReattach =
    state === 'unlisted' && ['report', 'quality'].includes(ownerType);

  const buttons = (
    <>
      <DiscardChoice
        question={t('sync.discardPhoto')}
        onDiscard={() => photos.discard(id)}
      />
      {canReattach ? (
        <Choice
          title={t('sync.addAgain')}
          onPress={() => photos.reattach(id)}
        />
      ) : (
        <Choice title={t('photos.retry')} onPress={() => photos.retry(id)} />
      )}
    </>
  );
  return (
    <WriteCard
      words={words}
      reason={t(`sync.photoReasons.${state}`)}
      buttons={buttons}
    >
      {state !== 'missing' && <Thumbnail id={id} size={104} />}
    </WriteCard>
  );
};
