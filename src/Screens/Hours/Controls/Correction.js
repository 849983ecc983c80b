import { buildUnworkedEntry } from '@tidyround/domain/hours/entries';
import { acceptHours } from '@tidyround/domain/interventions/corrections';
import { workTimeId } from '@tidyround/domain/interventions/workTimes';
import { useState } from 'react';
import { useStore } from 'react-redux';
import { useMinute } from '../../../Context/Clock.js';
import { useUserSession } from '../../../Context/Engine.js';
import { useTranslation } from '../../../Context/Language.js';
import { Button, IconButton } from '../../../Controls/Button.js';
import { Line } from '../../../Controls/Layout.js';
import { useRun } from '../../../Hooks/useCommands.js';
import {
  useMe,
  useRecord,
  useRecordSelector,
} from '../../../Hooks/useRecords.js';
import { selectRecords } from '../../../Redux/selectors.js';
import { selectPermissions } from '../selectors.js';
import { CorrectionSheet } from './CorrectionSheet.js';

/** Returns `{ isAcceptable, isCorrectable }` for the signed-in user. */
const useEntryPermissions = ({ interventionId, userId }) =>
  useRecordSelector(
    selectPermissions,
    { interventionId, userId },
    { actor: useMe(), now: useMinute() },
  );

/** Renders nothing unless the user may correct or enter the hours of `entry`. */
export const CorrectButton = ({ entry, onPress }) => {
  const { t } = useTranslation();
  const name = useRecord('users', entry.userId)?.displayName;
  const isNew = entry.clock === 'idle';
  return (
    useEntryPermissions(entry).isCorrectable && (
      <IconButton
        icon={isNew ? 'clock-edit-outline' : 'pencil-outline'}
        label={t(isNew ? 'hours.enterFor' : 'hours.correctFor', { name })}
        onPress={() => onPress(entry)}
      />
    )
  );
};

/** The labelled buttons that the user has for an `entry` that needs review. */
export const ReviewButtons = ({ entry, correction, fill }) => {
  const { t } = useTranslation();
  const name = useRecord('users', entry.userId)?.displayName;
  const { isAcceptable, isCorrectable } = useEntryPermissions(entry);
  if (!isAcceptable && !isCorrectable) return null;
  return (
    <Line wrap>
      {isCorrectable && (
        <Button
          small
          fill={fill}
          kind={isAcceptable ? 'outline' : 'solid'}
          title={t('hours.correctShort')}
          label={t('hours.correctFor', { name })}
          onPress={() => correction.open(entry)}
        />
      )}
      {isAcceptable && (
        <Button
          small
          fill={fill}
          title={t('hours.accept')}
          label={t('hours.acceptFor', { name })}
          onPress={() => correction.accept(entry)}
        />
      )}
    </Line>
  );
};

/**
 * `accept(entry)` accepts its flags. `open(entry)` shows the `sheet` that corrects
 * it, and `openForVisit(visit, userId)` the one that enters a person's hours.
 */
export const useCorrection = () => {
  const { t } = useTranslation();
  const { timeZone } = useUserSession().account;
  const store = useStore();
  const run = useRun();
  const [openEntry, setOpenEntry] = useState(null);

  const accept = async ({ interventionId, userId, flags }) => {
    const id = workTimeId(interventionId, userId);
    const fields = { id, reviewed: true, base: { flags } };
    await run(acceptHours, fields, t('hours.acceptedToast'));
  };

  const openForVisit = (visit, userId) => {
    const records = selectRecords(store.getState());
    setOpenEntry(buildUnworkedEntry({ visit, userId }, { records, timeZone }));
  };

  return {
    accept,
    openForVisit,
    open: setOpenEntry,
    sheet: openEntry && (
      <CorrectionSheet entry={openEntry} onClose={() => setOpenEntry(null)} />
    ),
  };
};
