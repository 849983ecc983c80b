import { useToday } from '../../../Context/Clock.js';
import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';
import { MonthCalendar } from '../../../Controls/MonthCalendar.js';
import { Sheet } from '../../../Controls/Sheets/Sheet.js';

export const DateSheet = ({ title, date, onChange, onClose }) => {
  const { t } = useTranslation();
  const today = useToday();
  const choose = day => {
    onClose();
    onChange(day);
  };
  const footer = (
    <Button
      fill
      kind="outline"
      icon="calendar-today"
      title={t('planning.today')}
      onPress={() => choose(today)}
    />
  );
  return (
    <Sheet
      title={title ?? t('planning.jump')}
      onClose={onClose}
      footer={footer}
    >
      <MonthCalendar value={date} onChange={choose} />
    </Sheet>
  );
};
