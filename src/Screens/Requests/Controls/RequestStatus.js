import { isOverdue } from '@tidyround/domain/requests/complaints';
import { useToday } from '../../../Context/Clock.js';
import { useTranslation } from '../../../Context/Language.js';
import { StatusChip } from '../../../Controls/Chips.js';
import { SyncMark } from '../../../Controls/Sync/SyncMark.js';
import { STATE_LOOKS } from '../looks.js';

/** A request's chips: its status, an absence's outcome, and any wait for the server. */
export const RequestStatus = ({ request }) => {
  const { t } = useTranslation();
  const today = useToday();
  const { id, status, outcome } = request;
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
      {isOverdue(request, today) && (
        <StatusChip
          icon="clock-alert-outline"
          tone="bad"
          label={t('complaints.overdue')}
        />
      )}
      <SyncMark id={id} />
    </>
  );
};
