import { formatMinutes } from '@tidyround/domain/translations/formats';
import { useTranslation } from '../../../Context/Language.js';
import { Avatar } from '../../../Controls/Avatar.js';
import { Card } from '../../../Controls/Card.js';
import { StatusChip } from '../../../Controls/Chips.js';
import { IconCircle } from '../../../Controls/Icon.js';
import { Column, Line } from '../../../Controls/Layout.js';
import { ProgressBar } from '../../../Controls/ProgressBar.js';
import { Text, joinLabels } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { formatDifference } from '../wording.js';

const ICONS = { sites: 'office-building-outline', weeks: 'calendar-week' };

export const TotalsName = ({ view, totals: { name, count } }) => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Line fill gap={10}>
      {ICONS[view] ? (
        <IconCircle icon={ICONS[view]} />
      ) : (
        <Avatar name={name} size={38} />
      )}
      <Column fill>
        <Text variant="title">
          {view === 'weeks'
            ? t('hours.weekOf', { day: format.date(name, 'dayShort') })
            : name}
        </Text>
        <Text variant="secondary">{t('hours.visitCount', { count })}</Text>
      </Column>
    </Line>
  );
};

export const TotalsBar = ({ totals: { workedMin, plannedMin } }) => (
  <ProgressBar value={workedMin / Math.max(plannedMin, 1)} />
);

export const ReviewMark = ({ totals: { reviewCount: total } }) => {
  const { t } = useTranslation();
  return (
    total > 0 && (
      <StatusChip
        icon="flag-outline"
        tone="warning"
        label={t('hours.reviewTotal', { total })}
      />
    )
  );
};

/** The time worked, over the time planned. */
export const WorkedOfPlanned = ({ workedMin, plannedMin }) => {
  const { t } = useTranslation();
  return (
    <Column style={{ alignItems: 'flex-end' }}>
      <Text variant="title">{formatMinutes(workedMin, t)}</Text>
      <Text variant="secondary">
        {plannedMin > 0
          ? t('hours.ofPlanned', { planned: formatMinutes(plannedMin, t) })
          : t('hours.unplanned')}
      </Text>
    </Column>
  );
};

const Difference = ({ totals: { differenceMin, absenceMin } }) => {
  const { t } = useTranslation();
  return (
    <Text variant="secondary">
      {joinLabels(
        differenceMin === 0
          ? t('insights.asPlanned')
          : t('hours.onPastVisits', {
              time: formatDifference(differenceMin, t),
            }),
        absenceMin > 0 &&
          t('hours.absenceTime', { time: formatMinutes(absenceMin, t) }),
      )}
    </Text>
  );
};

export const TotalsItem = ({ view, totals, onPress }) => (
  <Card onPress={onPress}>
    <Line>
      <TotalsName view={view} totals={totals} />
      <WorkedOfPlanned {...totals} />
    </Line>
    <TotalsBar totals={totals} />
    <Line spread wrap>
      <Difference totals={totals} />
      <ReviewMark totals={totals} />
    </Line>
  </Card>
);
