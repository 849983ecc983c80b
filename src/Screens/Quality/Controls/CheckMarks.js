import { useTranslation } from '../../../Context/Language.js';
import { StatusChip } from '../../../Controls/Chips.js';
import { ScoreRing } from '../../../Controls/ScoreRing.js';
import { BandChip } from './BandChip.js';

export const CheckRing = ({ check: { score, voided }, size }) => (
  <ScoreRing score={voided ? null : score} size={size} />
);

export const CheckStatus = ({ check: { score, voided } }) => {
  const { t } = useTranslation();
  return voided ? (
    <StatusChip icon="cancel" tone="muted" label={t('quality.voided')} />
  ) : (
    <BandChip score={score} />
  );
};
