import { useTranslation } from '../../../Context/Language.js';
import { Note } from '../../../Controls/Note.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useFirstDayHeld } from '../useHours.js';

/** Says what the hours lack while the server cannot be reached. */
export const GapNote = ({ gap }) => {
  const { t } = useTranslation();
  const day = useFormat().day(useFirstDayHeld());
  return (
    <Note tone="warning" icon="cloud-off-outline">
      {t(`hours.gaps.${gap}`, { day })}
    </Note>
  );
};
