import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useUserSession } from '../../Context/Engine.js';
import { useTranslation } from '../../Context/Language.js';
import { Button } from '../../Controls/Button.js';
import { Deferred } from '../../Controls/Deferred.js';
import { DocumentTitle } from '../../Controls/Screen/DocumentTitle.js';
import { LoadFailure, Loading } from '../../Controls/States.js';
import { SyncBanner } from '../../Controls/Sync/SyncBanner.js';
import { useIsWide } from '../../Hooks/useIsWide.js';
import { useRefresh } from '../../Hooks/useRefresh.js';
import { RADIUS } from '../../Themes/metrics.js';
import { SetupSteps } from '../Admin/SetupSteps.js';
import { AnnouncementCards } from '../Announcements/AnnouncementCards.js';
import { ChangedInstructions } from '../Instructions/ChangedInstructions.js';
import { HomeHeader } from './Pages/HomeHeader.js';
import { Widgets } from './Pages/Widgets.js';

const FirstSync = () => {
  const { syncNow } = useUserSession();
  const isOffline = useSelector(state => state.sync.isReachable === false);
  if (!isOffline) return <Loading />;
  return <LoadFailure error={{ code: 'unreachable' }} onRetry={syncNow} />;
};

export const HomeScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const refresh = useRefresh();
  const isFilled = useSelector(state => state.records.isFilled);

  return (
    <View role="main" style={styles.screen}>
      <DocumentTitle />
      <HomeHeader />
      <ScrollView
        refreshControl={<RefreshControl {...refresh} />}
        contentContainerStyle={isWide ? styles.wideContent : styles.content}
      >
        <SyncBanner style={styles.banner} />
        {isFilled ? (
          <>
            <SetupSteps />
            <AnnouncementCards />
            <ChangedInstructions />
            <Widgets />
            <Deferred>
              <Button
                small
                kind="plain"
                icon="tune-variant"
                title={t('home.customise')}
                onPress={() => navigation.navigate('HomeWidgets')}
                style={styles.customise}
              />
            </Deferred>
          </>
        ) : (
          <FirstSync />
        )}
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { padding: 12, gap: 10 },
  wideContent: {
    width: '100%',
    maxWidth: 1400,
    alignSelf: 'center',
    padding: 24,
    gap: 16,
  },
  banner: { borderRadius: RADIUS.card },
  customise: { alignSelf: 'center' },
});
