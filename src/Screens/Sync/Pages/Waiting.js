import { useSelector } from 'react-redux';
import { useToday } from '../../../Context/Clock.js';
import { useUserSession } from '../../../Context/Engine.js';
import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';
import { Card } from '../../../Controls/Card.js';
import { ShowMore } from '../../../Controls/Lists/ShowMore.js';
import { Note } from '../../../Controls/Note.js';
import { joinLabels } from '../../../Controls/Text.js';
import { Timeline } from '../../../Controls/Timeline.js';
import { useAttempt } from '../../../Hooks/useFailure.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useRecordSelector } from '../../../Hooks/useRecords.js';
import { selectOutbox } from '../../../Redux/selectors.js';
import { selectUploadWords, selectWriteWords } from '../selectors.js';

const StuckNotice = ({ write }) => {
  const { t } = useTranslation();
  const { rejectedWrites } = useUserSession();
  const attempt = useAttempt();
  return (
    <>
      <Note tone="warning">{t('sync.stuck')}</Note>
      <Button
        small
        kind="outline"
        title={t('sync.setAside')}
        onPress={() => attempt(() => rejectedWrites.setAside(write.id))}
      />
    </>
  );
};

const Entry = ({ id, words: { details, ...words }, time }) => (
  <Timeline
    entries={[{ ...words, id, time, detail: joinLabels(...details) }]}
  />
);

const WriteEntry = ({ write }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const words = useRecordSelector(selectWriteWords, write, t);
  const date = format.dateOf(write.queuedAt);
  const time =
    date === today
      ? format.time(write.queuedAt)
      : format.date(date, 'dayShort');
  return <Entry id={write.id} words={words} time={time} />;
};

const PhotoEntry = ({ photo }) => {
  const { t } = useTranslation();
  const words = useRecordSelector(selectUploadWords, photo, t);
  return <Entry id={photo.id} words={words} />;
};

/** The queue in the order of sending, and then the photos whose records have gone. */
export const Waiting = () => {
  const { inOrder, waitingPhotos } = useSelector(selectOutbox);
  const isStuck = useSelector(({ sync }) => sync.isStuck);

  const renderItem = item =>
    item.command ? (
      <>
        <WriteEntry write={item} />
        {isStuck && item === inOrder[0] && <StuckNotice write={item} />}
      </>
    ) : (
      <PhotoEntry photo={item} />
    );

  return (
    <Card>
      <ShowMore
        isDivided
        first={6}
        items={[...inOrder, ...waitingPhotos]}
        renderItem={renderItem}
      />
    </Card>
  );
};
