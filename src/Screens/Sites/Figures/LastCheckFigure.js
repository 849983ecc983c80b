import { useRecordSelector } from '../../../Hooks/useRecords.js';
import { CheckFigure } from '../../Quality/Controls/CheckFigure.js';
import { selectChecks } from '../../Quality/selectors.js';

export const LastCheckFigure = ({ site }) => {
  const [check] = useRecordSelector(selectChecks, { siteId: site.id });
  return <CheckFigure check={check} />;
};
