import { useNavigation } from '@react-navigation/native';

/** Goes back, or to Home when the screen was opened by its address. */
export const useGoBack = () => {
  const navigation = useNavigation();
  return () =>
    navigation.canGoBack() ? navigation.goBack() : navigation.navigate('Tabs');
};
