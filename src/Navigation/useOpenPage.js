import { useNavigation } from '@react-navigation/native';
import { isLead } from '@tidyround/domain/people/roles';
import { useMe } from '../Hooks/useRecords.js';

export const PAGE_NAMES = { sites: 'Site', users: 'Person' };

/** Returns a function that opens the page of a site or a person, or undefined for an agent. */
export const useOpenPage = (entity, id) => {
  const navigation = useNavigation();
  return isLead(useMe()) && id
    ? () => navigation.navigate(PAGE_NAMES[entity], { id })
    : undefined;
};
