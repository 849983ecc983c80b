import { hoursOf } from '@tidyround/domain/hours/hours';
import { correctHours } from '@tidyround/domain/interventions/corrections';
import { useState } from 'react';
import { useTranslation } from '../../../Context/Language.js';
import { IconButton } from '../../../Controls/Button.js';
import { useCan } from '../../../Hooks/useCommands.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useRecord } from '../../../Hooks/useRecords.js';
import { CorrectionSheet } from './CorrectionSheet.js';

export const CorrectButton = ({ entry, onPress }) => {
  const { t } = useTranslation();
  const name = useRecord('users', entry.userId)?.displayName;
  return (
    useCan(correctHours, entry) && (
      <IconButton
        icon="pencil-outline"
        label={t('hours.correctFor', { name })}
        onPress={() => onPress(entry)}
      />
    )
  );
};

/** `open(entry)` shows the `sheet` in which a lead corrects it. */
export const useCorrection = () => {
  const [entry, setEntry] = useState(null);
  const { timeZone } = useFormat();
  return {
    open: setEntry,
    openForVisit: ({ assignment, date }, userId) =>
      setEntry(
        hoursOf({
          assignments: [assignment],
          workTimes: [],
          from: date,
          to: date,
          timeZone,
        }).find(each => each.userId === userId),
      ),
    sheet: entry && (
      <CorrectionSheet entry={entry} onClose={() => setEntry(null)} />
    ),
  };
};
