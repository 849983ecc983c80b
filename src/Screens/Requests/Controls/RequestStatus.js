import { useTranslation } from '../../../Context/Language.js';
import { StatusChip } from '../../../Controls/Chips.js';
import { SyncMark } from '../../../Controls/Sync/SyncMark.js';
import { STATE_LOOKS } from '../looks.js';

/** A request's chips: its status, an absence's outcome, and any wait for the server. */
export const RequestStatus = ({ request: { id, status, outcome } }) => {
  const { t } = useTranslation();
  const isImplied = status === 'resolved' && outcome;
  return (
    <>
      {[outcome, !isImplied && status].filter(Boolean).map(state => (
        <StatusChip
          key={state}
          label={t(`requests.states.${state}`)}
          {...STATE_LOOKS[state]}
        />
      ))}
      <SyncMark id={id} />
    </>
  );
};
