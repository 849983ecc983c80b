import { useNavigation } from '@react-navigation/native';

export const useOpenVisit = () => {
  const navigation = useNavigation();
  return ({ assignment, date }) =>
    navigation.navigate('Visit', { id: assignment.id, date });
};
