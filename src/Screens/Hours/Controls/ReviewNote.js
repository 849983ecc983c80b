import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';
import { Note } from '../../../Controls/Note.js';
import { useFormat } from '../../../Hooks/useFormat.js';

/** Counts `entries`, which need review and are oldest first. Renders nothing for none. */
export const ReviewNote = ({ entries, onReview }) => {
  const { t } = useTranslation();
  const format = useFormat();
  if (entries.length === 0) return null;

  const reviewButton = onReview && (
    <Button
      small
      kind="plain"
      tone="warning"
      title={t('hours.review')}
      onPress={onReview}
    />
  );
  return (
    <Note tone="warning" icon="flag-outline" action={reviewButton}>
      {t('hours.reviewCount', {
        count: entries.length,
        day: format.date(entries[0].date, 'dayShort'),
      })}
    </Note>
  );
};
