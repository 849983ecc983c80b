import { useSelector } from 'react-redux';
import { useUserSession } from '../../Context/Engine.js';
import { useTranslation } from '../../Context/Language.js';
import { getContestedFields } from '../../Controllers/Sync/rejectedWrites.js';
import { ShowMore } from '../../Controls/Lists/ShowMore.js';
import { Screen } from '../../Controls/Screen/Screen.js';
import { EmptyState } from '../../Controls/States.js';
import { Caption, joinLabels } from '../../Controls/Text.js';
import { selectOutbox } from '../../Redux/selectors.js';
import { ConflictItem } from './Items/ConflictItem.js';
import { DamagedItem } from './Items/DamagedItem.js';
import { DeferredItem } from './Items/DeferredItem.js';
import { FailedPhotoItem } from './Items/FailedPhotoItem.js';
import { RefusedItem } from './Items/RefusedItem.js';
import { ReplacedItem } from './Items/ReplacedItem.js';
import { Connection } from './Pages/Connection.js';
import { LastFailure } from './Pages/LastFailure.js';
import { Waiting } from './Pages/Waiting.js';

const FIRST_CARDS = 10;

const Group = ({ state, count, children }) => {
  const { t } = useTranslation();
  if (count === 0) return null;
  return (
    <>
      <Caption>{joinLabels(t(`sync.states.${state}`), count)}</Caption>
      {children}
    </>
  );
};

const renderRefused = write =>
  getContestedFields(write).length > 0 ? (
    <ConflictItem write={write} />
  ) : (
    <RefusedItem write={write} />
  );

export const SyncScreen = () => {
  const { t } = useTranslation();
  const { syncNow } = useUserSession();
  const {
    waitingCount,
    rejectedCount,
    deferred,
    refused,
    damaged,
    failedPhotos,
    replaced,
  } = useSelector(selectOutbox);

  return (
    <Screen
      title={t('menu.Sync')}
      action={{ icon: 'refresh', label: t('sync.now'), onPress: syncNow }}
      hidesBanner
    >
      <Connection />
      <LastFailure />
      <Group state="waiting" count={waitingCount - deferred.length}>
        <Waiting />
      </Group>
      <Group state="deferred" count={deferred.length}>
        <ShowMore
          first={FIRST_CARDS}
          items={deferred}
          renderItem={write => <DeferredItem write={write} />}
        />
      </Group>
      <Group state="failed" count={rejectedCount}>
        <ShowMore
          first={FIRST_CARDS}
          items={refused}
          renderItem={renderRefused}
        />
        <ShowMore
          first={FIRST_CARDS}
          items={damaged}
          renderItem={entry => <DamagedItem entry={entry} />}
        />
        <ShowMore
          first={FIRST_CARDS}
          items={failedPhotos}
          renderItem={photo => <FailedPhotoItem photo={photo} />}
        />
      </Group>
      <Group state="replaced" count={replaced.length}>
        <ShowMore
          first={FIRST_CARDS}
          items={replaced}
          renderItem={write => <ReplacedItem write={write} />}
        />
      </Group>
      {waitingCount + rejectedCount + replaced.length === 0 && (
        <EmptyState
          icon="check-all"
          tone="good"
          message={t('sync.nothingWaiting')}
          hint={t('sync.nothingWaitingHint')}
        />
      )}
    </Screen>
  );
};
