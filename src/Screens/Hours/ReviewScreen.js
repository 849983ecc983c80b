import { useTranslation } from '../../Context/Language.js';
import { ListScreen } from '../../Controls/Lists/ListScreen.js';
import { Text } from '../../Controls/Text.js';
import { useCorrection } from './Controls/Correction.js';
import { useEntryList } from './Items/useEntryList.js';
import { useReviewEntries } from './useHours.js';

/** Every entry that awaits the user's review, whatever its date. */
export const ReviewScreen = () => {
  const { t } = useTranslation();
  const entries = useReviewEntries();
  const correction = useCorrection();
  const entryList = useEntryList(entries, correction);

  return (
    <>
      <ListScreen
        title={t('hours.reviewTitle')}
        header={
          entries.length > 0 && (
            <Text variant="secondary">{t('hours.reviewHint')}</Text>
          )
        }
        empty={{
          icon: 'check-circle-outline',
          tone: 'good',
          message: t('hours.allReviewed'),
          hint: t('hours.allReviewedHint'),
        }}
        {...entryList}
      />
      {correction.sheet}
    </>
  );
};
