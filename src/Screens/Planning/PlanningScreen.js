import { isLead } from '@tidyround/domain/people/roles';
import { useIsWide } from '../../Hooks/useIsWide.js';
import { useMe } from '../../Hooks/useRecords.js';
import { BoardScreen } from './Board/BoardScreen.js';
import { LeadPlanningList } from './List/LeadPlanningList.js';
import { PlanningList } from './List/PlanningList.js';

/** A phone evaluates a module on first use, so an agent's loads neither the board nor a lead's tools. */
export const PlanningScreen = ({ route }) => {
  const me = useMe();
  if (useIsWide()) return <BoardScreen route={route} />;
  return isLead(me) ? (
    <LeadPlanningList route={route} />
  ) : (
    <PlanningList route={route} />
  );
};
