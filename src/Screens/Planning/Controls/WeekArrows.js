import { addDays } from '@tidyround/domain/time/dates';
import { useTranslation } from '../../../Context/Language.js';
import { IconButton } from '../../../Controls/Button.js';

/** "Previous week" and "Next week", on either side of its children. */
export const WeekArrows = ({ date, onChange, children, ...look }) => {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        isRepeatable
        icon="chevron-left"
        label={t('planning.previousWeek')}
        onPress={() => onChange(addDays(date, -7))}
        {...look}
      />
      {children}
      <IconButton
        isRepeatable
        icon="chevron-right"
        label={t('planning.nextWeek')}
        onPress={() => onChange(addDays(date, 7))}
        {...look}
      />
    </>
  );
};
