import { needsReview } from '@tidyround/domain/hours/hours';
import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';
import { Note } from '../../../Controls/Note.js';

/** Counts the flagged `entries` that have no correction. Renders nothing if there are none. */
export const ReviewNote = ({ entries, onReview }) => {
  const { t } = useTranslation();
  const count = entries.filter(needsReview).length;
  if (count === 0) return null;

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
      {t('hours.reviewCount', { count })}
    </Note>
  );
};
