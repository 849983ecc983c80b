import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  createDrawerNavigator,
  useDrawerStatus,
} from '@react-navigation/drawer';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useTheme } from '@rneui/themed';
import { useMemo } from 'react';
import { View } from 'react-native';
import { RootScreens } from '../Controls/Screen/Screen.js';
import { useIsWide } from '../Hooks/useIsWide.js';
import { useMe } from '../Hooks/useRecords.js';
import { linking } from './linking.js';
import { MORE, TABS, isTab, openTo } from './menu.js';
import { ROUTES } from './routes.js';
import { Sidebar } from './Sidebar.js';
import { TabBar } from './TabBar.js';

const Drawer = createDrawerNavigator();
const Stack = createStackNavigator();
const Tab = createBottomTabNavigator();

const PHONE_ROOTS = TABS.map(({ name }) => name);
const DESK_ROOTS = [...TABS, ...MORE].map(({ name }) => name);

const documentTitle = {
  formatter: options =>
    options?.title ? `${options.title} · Tidyround` : 'Tidyround',
};

const screensOf = (Navigator, routes) =>
  routes.map(({ name, component }) => (
    <Navigator.Screen key={name} name={name} component={component} />
  ));

const Tabs = () => {
  const isWide = useIsWide();
  const routes = openTo(useMe(), ROUTES).filter(({ name }) => isTab(name));
  return (
    <Tab.Navigator
      backBehavior="fullHistory"
      tabBar={props => !isWide && <TabBar {...props} />}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      {screensOf(Tab, routes)}
    </Tab.Navigator>
  );
};

const Main = () => {
  const routes = openTo(useMe(), ROUTES).filter(({ name }) => !isTab(name));
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}
    >
      <Stack.Screen name="Tabs" component={Tabs} />
      {screensOf(Stack, routes)}
    </Stack.Navigator>
  );
};

/** The menu item under which the open screen was reached. */
const currentItemOf = drawerState => {
  const stack = drawerState.routes[0].state?.routes ?? [];
  const tabs = stack[0]?.state;
  const listed = stack.findLast(({ name }) => DESK_ROOTS.includes(name));
  return listed?.name ?? tabs?.routes[tabs.index ?? 0].name ?? 'Home';
};

// A closed drawer is only moved aside, where the keyboard would still reach it.
const DrawerContent = ({ state, navigation }) => {
  const isWide = useIsWide();
  const isShown = useDrawerStatus() === 'open' || isWide;
  return (
    <View style={{ flex: 1 }}>
      {isShown && (
        <Sidebar navigation={navigation} current={currentItemOf(state)} />
      )}
    </View>
  );
};

/** A drawer around a stack around the role's tabs. */
export const AppNavigator = () => {
  const { colors, mode } = useTheme().theme;
  const isWide = useIsWide();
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
      linking={linking}
      theme={theme}
      documentTitle={documentTitle}
    >
      <RootScreens value={isWide ? DESK_ROOTS : PHONE_ROOTS}>
        <Drawer.Navigator
          drawerContent={props => <DrawerContent {...props} />}
          screenOptions={{
            headerShown: false,
            // The screen's edge belongs to the Back gesture.
            swipeEdgeWidth: 0,
            drawerType: isWide ? 'permanent' : 'front',
            drawerStyle: { width: isWide ? 236 : 296 },
          }}
        >
          <Drawer.Screen name="Main" component={Main} />
        </Drawer.Navigator>
      </RootScreens>
    </NavigationContainer>
  );
};
