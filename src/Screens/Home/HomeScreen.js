import { ScrollView, View } from 'react-native';
import { SyncBanner } from '../../Controls/Sync/SyncBanner.js';
import { RADIUS } from '../../Themes/metrics.js';
import { AppointmentsWidget } from '../Appointments/AppointmentsWidget.js';
import { InterventionsWidget } from '../Interventions/InterventionsWidget.js';
import { OrdersWidget } from '../Orders/OrdersWidget.js';
import { TodayWidget } from '../Planning/TodayWidget.js';
import { QualityWidget } from '../Quality/QualityWidget.js';
import { RequestsWidget } from '../Requests/RequestsWidget.js';
import { Greeting } from './Pages/Greeting.js';

export const HomeScreen = () => (
  <View role="main" style={{ flex: 1 }}>
    <Greeting />
    <ScrollView contentContainerStyle={{ padding: 12, gap: 10 }}>
      <SyncBanner style={{ borderRadius: RADIUS.card }} />
      <TodayWidget />
      <InterventionsWidget />
      <AppointmentsWidget />
      <QualityWidget />
      <OrdersWidget />
      <RequestsWidget />
    </ScrollView>
  </View>
);
