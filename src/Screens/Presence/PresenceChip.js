import { useTranslation } from '../../Context/Language.js';
import { StatusChip } from '../../Controls/Chips.js';

const CHIP_PROPS = {
  scanned: { icon: 'qrcode-scan', tone: 'good' },
  declared: { icon: 'gesture-tap', tone: 'muted' },
  entered: { icon: 'pencil-outline', tone: 'muted' },
};

export const PresenceChip = ({ presence }) => {
  const { t } = useTranslation();
  return (
    <StatusChip
      label={t(`presence.kinds.${presence}`)}
      {...CHIP_PROPS[presence]}
    />
  );
};
