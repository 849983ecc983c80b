import { isLead, isManager } from '@tidyround/domain/people/roles';
import { useMe } from '../../../Hooks/useRecords.js';
import { PendingDeletions } from '../../Admin/Erasure/PendingDeletions.js';
import { OverdueComplaints } from '../../Complaints/OverdueComplaints.js';
import { OpenMonthCard } from '../../Payroll/OpenMonthCard.js';
import { ActionReportsCard } from '../../Reports/Controls/ActionReportsCard.js';

/** What awaits a lead's action. An agent loads none of its modules. */
export const LeadPrompts = () => {
  const me = useMe();
  if (!isLead(me)) return null;
  return (
    <>
      <OverdueComplaints />
      <ActionReportsCard />
      {isManager(me) && <OpenMonthCard />}
      <PendingDeletions />
    </>
  );
};
