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
import { NothingPlanned } from './NothingPlanned.js';

const CARDS = {
  assignments: TodayWidget,
  interventions: InterventionsWidget,
  orders: OrdersWidget,
  requests: RequestsWidget,
  quality: QualityWidget,
  appointments: AppointmentsWidget,
};

const COLUMNS = [0, 1];

/** On a phone `shortcuts` follow the first widget, so that they need no scrolling. */
export const Widgets = ({ shortcuts }) => {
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
  if (!isWide) {
    const [firstCard, ...otherCards] = cards;
    return (
      <>
        {firstCard}
        {shortcuts}
        <Deferred>{otherCards}</Deferred>
      </>
    );
  }

  return (
    <>
      {shortcuts}
      <Line gap={16} style={{ alignItems: 'flex-start' }}>
        {COLUMNS.map(column => (
          <Column key={column} fill gap={16}>
            {cards.filter((card, index) => index % COLUMNS.length === column)}
          </Column>
        ))}
      </Line>
    </>
  );
};
