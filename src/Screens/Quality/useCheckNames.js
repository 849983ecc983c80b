import { shallowEqual, useSelector } from 'react-redux';
import { selectRecords } from '../../Redux/selectors.js';

export const namesOf = (check, records) => ({
  site: records.get('sites', check.siteId)?.name,
  sector: records.get('sectors', check.sectorId)?.name,
  agent: records.get('users', check.agentId)?.displayName,
  inspector: records.get('users', check.inspectorId)?.displayName,
});

export const useCheckNames = check =>
  useSelector(state => namesOf(check, selectRecords(state)), shallowEqual);
