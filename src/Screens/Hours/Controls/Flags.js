import { useTranslation } from '../../../Context/Language.js';
import { StatusChip } from '../../../Controls/Chips.js';

/** Why an entry was flagged. The flags are muted once it is reviewed. */
export const Flags = ({ entry: { flags, needsReview } }) => {
  const { t } = useTranslation();
  return flags.map(flag => (
    <StatusChip
      key={flag}
      icon="flag-outline"
      tone={needsReview ? 'warning' : 'muted'}
      label={t(`hours.flags.${flag}`)}
    />
  ));
};
