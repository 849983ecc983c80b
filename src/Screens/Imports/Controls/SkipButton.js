import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';

// Including a row that is skipped for one of these reasons would change nothing.
const FINAL_REASONS = ['several_series', 'locked'];

/** Skips a row, or includes one that has a skip `reason`. */
export const SkipButton = ({ row: { line, reason, code }, onToggle }) => {
  const { t } = useTranslation();
  if (FINAL_REASONS.includes(reason) || code === 'bad_quotes') return null;
  const action = reason ? 'include' : 'skip';
  return (
    <Button
      small
      kind="plain"
      title={t(`imports.${action}`)}
      label={t(`imports.${action}Line`, { line })}
      onPress={() => onToggle({ line, reason })}
    />
  );
};
