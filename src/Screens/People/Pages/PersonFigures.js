import { monthOf, weekOf } from '@tidyround/domain/time/period';
import { useToday } from '../../../Context/Clock.js';
import { useTranslation } from '../../../Context/Language.js';
import { FigureTiles } from '../../../Controls/RecordPage/FigureTile.js';
import { useRecordSelector } from '../../../Hooks/useRecords.js';
import { CheckFigure } from '../../Quality/Controls/CheckFigure.js';
import { selectChecks } from '../../Quality/selectors.js';
import { HoursFigure } from '../Figures/HoursFigure.js';

export const PersonFigures = ({ user }) => {
  const { t } = useTranslation();
  const today = useToday();
  const [check] = useRecordSelector(selectChecks, { agentId: user.id });
  return (
    <FigureTiles>
      <HoursFigure
        user={user}
        label={t('period.presets.thisWeek')}
        period={weekOf(today)}
      />
      <HoursFigure
        user={user}
        label={t('period.presets.thisMonth')}
        period={monthOf(today)}
      />
      <CheckFigure check={check} />
    </FigureTiles>
  );
};
