import { useNavigation } from '@react-navigation/native';
import { isTab } from './menu.js';

/** `open(name, params)` reaches any screen from anywhere, the tabs included. */
export const useOpen = () => {
  const navigation = useNavigation();
  return (screen, params) =>
    navigation.navigate(
      'Main',
      isTab(screen)
        ? { screen: 'Tabs', params: { screen, params }, pop: true }
        : { screen, params, pop: !params },
    );
};
