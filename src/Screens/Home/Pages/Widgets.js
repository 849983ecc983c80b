import { widgetsOf } from '@tidyround/domain/preferences/layout';
import { View } from 'react-native';
import { useToday } from '../../../Context/Clock.js';
import { useTranslation } from '../../../Context/Language.js';
import { Deferred } from '../../../Controls/Deferred.js';
import { Column, Line } from '../../../Controls/Layout.js';
import { useIsWide } from '../../../Hooks/useIsWide.js';
import { usePreferences } from '../../../Hooks/usePreferences.js';
import { useMe, useRecordSelector } from '../../../Hooks/useRecords.js';
import { AppointmentsWidget } from '../../Appointments/AppointmentsWidget.js';
import { InterventionsWidget } from '../../Interventions/InterventionsWidget.js';
import { OrdersWidget } from '../../Orders/OrdersWidget.js';
import { TodayWidget } from '../../Planning/TodayWidget.js';
import { QualityWidget } from '../../Quality/QualityWidget.js';
import { RequestsWidget } from '../../Requests/RequestsWidget.js';
import { selectEmptyWidgets, selectHasNothingPlanned } from '../selectors.js';
import { LeadPrompts } from './LeadPrompts.js';
import { NothingPlanned } from './NothingPlanned.js';
import { PlanPrompts } from './PlanPrompts.js';
import { Tiles } from './Tiles.js';

const CARDS = {
  assignments: TodayWidget,
  interventions: InterventionsWidget,
  orders: OrdersWidget,
  requests: RequestsWidget,
  quality: QualityWidget,
  appointments: AppointmentsWidget,
};

/** The user's widgets. The prompts and tiles stay next to the first, so that they need no scrolling. */
export const Widgets = () => {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [{ dashboardWidgets }] = usePreferences();
  const me = useMe();
  const hasNothingPlanned = useRecordSelector(
    selectHasNothingPlanned,
    me,
    useToday(),
  );
  const emptyNames = useRecordSelector(selectEmptyWidgets, hasNothingPlanned);

  // A layout that the user chose is shown whole.
  const names = widgetsOf(me, dashboardWidgets).filter(
    name => dashboardWidgets || !emptyNames.includes(name),
  );
  const cards = names.map(name => {
    const Widget =
      hasNothingPlanned && name === 'assignments'
        ? NothingPlanned
        : CARDS[name];
    return (
      <View key={name} role="region" aria-label={t(`home.widgets.${name}`)}>
        <Widget />
      </View>
    );
  });
  const [firstCard, ...otherCards] = cards;
  if (!isWide) {
    return (
      <>
        {firstCard}
        <PlanPrompts />
        <LeadPrompts />
        <Tiles />
        <Deferred>{otherCards}</Deferred>
      </>
    );
  }

  return (
    <>
      <Tiles />
      <Line gap={16} style={{ alignItems: 'flex-start' }}>
        <Column fill gap={16}>
          {firstCard}
          <PlanPrompts />
          {otherCards.filter((card, index) => index % 2 === 1)}
        </Column>
        <Column fill gap={16}>
          <LeadPrompts />
          {otherCards.filter((card, index) => index % 2 === 0)}
        </Column>
      </Line>
    </>
  );
};
