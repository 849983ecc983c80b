import { replayAccountLog } from '../auth/replayAccountLog.js';
import { replayErasures } from '../erasure/replayErasures.js';

/**
 * Records the period that a restore undid. It must precede any other write, because
 * it reads each organisation's stamp: the time of its last write, in milliseconds.
 */
const saveRestoreWindow = ({ pool, clock }) =>
  pool.query(
    'update clocks set restored_at = $1, backed_up_at = least(to_timestamp(stamp / 1000.0), $1)',
    [clock.now()],
  );

/** Applies the logs in the photo directory to a restored and migrated database. */
export const finishRestore = async context => {
  await saveRestoreWindow(context);
  const accountReplay = await replayAccountLog(context);
  const erasureReplay = await replayErasures(context);
  return { accountReplay, erasureReplay };
};
