import { isLead } from '@tidyround/domain/people/roles';
import { useMe } from '../../../Hooks/useRecords.js';
import { OverdueComplaints } from '../../Complaints/OverdueComplaints.js';
import { ActionReportsCard } from '../../Reports/Controls/ActionReportsCard.js';

/** What awaits a lead's action. An agent loads none of its modules. */
export const LeadPrompts = () =>
  isLead(useMe()) && (
    <>
      <OverdueComplaints />
      <ActionReportsCard />
    </>
  );
