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
import { selectOutbox } from '../../../Redux/selectors.js';
import { useWording } from '../useWording.js';
import { wordUpload, wordWrite } from '../wordWrite.js';

const WayOut = ({ write }) => {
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

/** The queue in the order of sending, and then the photos whose records have gone. */
export const Waiting = () => {
  const wording = useWording();
  const today = useToday();
  const { waiting, waitingPhotos } = useSelector(selectOutbox);
  const isStuck = useSelector(({ sync }) => sync.isStuck);
  const { format } = wording;

  const timeOf = instant =>
    format.dateOf(instant) === today
      ? format.time(instant)
      : format.date(format.dateOf(instant), 'dayShort');

  const renderItem = item => {
    const { id, body } = item;
    const { details, ...words } = (body ? wordWrite : wordUpload)(
      item,
      wording,
    );
    const time = body && timeOf(body.updatedAt);
    return (
      <>
        <Timeline
          entries={[{ ...words, id, time, detail: joinLabels(...details) }]}
        />
        {isStuck && item === waiting[0] && <WayOut write={item} />}
      </>
    );
  };

  return (
    <Card>
      <ShowMore
        isDivided
        first={6}
        items={[...waiting, ...waitingPhotos]}
        renderItem={renderItem}
      />
    </Card>
  );
};
