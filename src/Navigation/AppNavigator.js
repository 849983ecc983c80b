import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createDrawerNavigator } from '@react-navigation/drawer';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useTheme } from '@rneui/themed';
import { useMemo } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { useDirection } from '../Context/Direction.js';
import { useServices } from '../Context/Engine.js';
import { RootScreens } from '../Controls/Screen/Screen.js';
import { useIsWide } from '../Hooks/useIsWide.js';
import { useMe } from '../Hooks/useRecords.js';
import { createLinking } from './linking.js';
import { DESK_ROOTS, PHONE_ROOTS, isTab, openTo } from './menu.js';
import { ROUTES } from './routes.js';
import { ScreenLayout } from './ScreenLayout.js';
import { withSections } from './sections.js';
import { Sidebar } from './Sidebar/Sidebar.js';
import { TabBar } from './TabBar.js';
import { TabLayout, TabPreloader } from './TabPreloader.js';
import { useNotificationTaps } from './useNotificationTaps.js';

const Drawer = createDrawerNavigator();
const Stack = createStackNavigator();
const Tab = createBottomTabNavigator();

// Each screen sets the title itself.
const DOCUMENT_TITLE = { enabled: false };

// On the web, detaching is `display: none`. FlashList then measures every row as
// 0 high, renders hundreds of them and loses its scroll offset.
const DETACH_INACTIVE_SCREENS = Platform.OS !== 'web';

// On the web, a permanent drawer's 'left' means first in its row, in either direction.
const SIDEBAR_POSITION = Platform.select({ web: 'left' });

// Sidebar draws the border, because the drawer's own ignores the direction on the web.
const DESK_DRAWER_STYLE = {
  width: 236,
  borderLeftWidth: 0,
  borderRightWidth: 0,
};

// TabLayout decides when a tab's content mounts.
const TAB_OPTIONS = { headerShown: false, lazy: false };

const STACK_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

// The bottom card never slides in, and would rebuild its animated styles on every tap.
const TABS_CARD_OPTIONS = { animation: 'none' };

const renderScreenLayout = ({ children }) => (
  <ScreenLayout>{children}</ScreenLayout>
);

const renderTabLayout = ({ route, children }) => (
  <TabLayout name={route.name}>{children}</TabLayout>
);

const renderTabBar = ({ state, navigation }) => (
  <TabBar currentName={state.routeNames[state.index]} navigation={navigation} />
);

const renderScreens = (Navigator, routes, layout) =>
  routes.map(({ name, getComponent }) => (
    <Navigator.Screen
      key={name}
      name={name}
      getComponent={getComponent}
      layout={layout}
    />
  ));

const Tabs = () => {
  const routes = openTo(useMe(), ROUTES).filter(({ name }) => isTab(name));
  return (
    <TabPreloader>
      <Tab.Navigator
        backBehavior="fullHistory"
        tabBar={renderTabBar}
        screenOptions={TAB_OPTIONS}
      >
        {renderScreens(Tab, routes, renderTabLayout)}
      </Tab.Navigator>
    </TabPreloader>
  );
};

const Main = () => {
  useNotificationTaps();
  const routes = openTo(useMe(), ROUTES).filter(({ name }) => !isTab(name));
  return (
    <Stack.Navigator
      detachInactiveScreens={DETACH_INACTIVE_SCREENS}
      screenOptions={STACK_OPTIONS}
    >
      <Stack.Screen name="Tabs" component={Tabs} options={TABS_CARD_OPTIONS} />
      {renderScreens(Stack, routes, renderScreenLayout)}
    </Stack.Navigator>
  );
};

/** A drawer around a stack around the role's tabs. */
export const AppNavigator = ({ initialUrl }) => {
  const linking = useMemo(() => createLinking(initialUrl), [initialUrl]);
  const { colors, mode } = useTheme().theme;
  const isWide = useIsWide();
  const direction = useDirection();
  const { focusScreen } = useServices();
  const { width } = useWindowDimensions();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: mode === 'dark',
      colors: {
        ...DefaultTheme.colors,
        background: colors.page,
        card: colors.card,
        border: colors.border,
      },
    }),
    [colors, mode],
  );

  return (
    <NavigationContainer
      direction={direction}
      linking={linking}
      theme={theme}
      documentTitle={DOCUMENT_TITLE}
      onStateChange={focusScreen}
    >
      <RootScreens value={isWide ? DESK_ROOTS : PHONE_ROOTS}>
        <Drawer.Navigator
          UNSTABLE_router={withSections}
          drawerContent={props => <Sidebar {...props} />}
          screenOptions={{
            headerShown: false,
            // The screen's edge belongs to the Back gesture.
            swipeEdgeWidth: 0,
            drawerType: isWide ? 'permanent' : 'front',
            drawerPosition: isWide ? SIDEBAR_POSITION : undefined,
            drawerStyle: isWide
              ? DESK_DRAWER_STYLE
              : {
                  width: Math.min(320, width - 40),
                  borderTopLeftRadius: 0,
                  borderBottomLeftRadius: 0,
                  borderTopRightRadius: 0,
                  borderBottomRightRadius: 0,
                },
          }}
        >
          <Drawer.Screen name="Main" component={Main} />
        </Drawer.Navigator>
      </RootScreens>
    </NavigationContainer>
  );
};
