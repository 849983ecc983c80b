import { useTranslation } from '../../../Context/Language.js';
import { StatusChip } from '../../../Controls/Chips.js';
import { Line } from '../../../Controls/Layout.js';
import { joinLabels } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';

const LOOKS = {
  error: { icon: 'alert-circle-outline', tone: 'bad' },
  create: { icon: 'plus', tone: 'good' },
  update: { icon: 'pencil-outline', tone: 'warning' },
  unchanged: { icon: 'equal', tone: 'brand' },
  skipped: { icon: 'minus-circle-outline', tone: 'warning' },
};

/** What importing does with a row. */
export const ActionChip = ({ action, count }) => {
  const { t } = useTranslation();
  return (
    <StatusChip
      label={joinLabels(t(`imports.actions.${action}`), count)}
      {...LOOKS[action]}
    />
  );
};

export const ActionCounts = ({ rows, ...line }) => {
  const format = useFormat();
  return (
    <Line wrap gap={6} {...line}>
      {Object.keys(LOOKS).map(action => {
        const count = rows.filter(row => row.action === action).length;
        return (
          count > 0 && (
            <ActionChip
              key={action}
              action={action}
              count={format.number(count)}
            />
          )
        );
      })}
    </Line>
  );
};
