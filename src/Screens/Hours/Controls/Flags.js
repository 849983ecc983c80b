import { useTranslation } from '../../../Context/Language.js';
import { StatusChip } from '../../../Controls/Chips.js';

/** Why an entry is to be reviewed. A correction quietens its flags. */
export const Flags = ({ entry: { flags, correction } }) => {
  const { t } = useTranslation();
  return flags.map(flag => (
    <StatusChip
      key={flag}
      icon="flag-outline"
      tone={correction ? 'muted' : 'warning'}
      label={t(`hours.flags.${flag}`)}
    />
  ));
};
