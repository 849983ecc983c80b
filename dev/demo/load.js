import { addAnnouncements } from './announcements.js';
import { addAppointments } from './appointments.js';
import { addCalendar } from './calendar.js';
import { foundCompany } from './company.js';
import { addComplaints } from './complaints.js';
import { addContracts } from './contracts.js';
import { addDeletionRequest } from './deletionRequest.js';
import { addInstructions, changeInstructions } from './instructions.js';
import { DEMO_LOGINS } from './logins.js';
import { addNewcomer } from './newcomer.js';
import { readOldNotifications } from './notifications.js';
import { addOrders } from './orders.js';
import { addPayroll } from './payroll.js';
import { addChecks } from './quality.js';
import { addReports } from './reports.js';
import { addRequests } from './requests.js';
import { planRounds } from './rounds.js';
import { shareWithClients } from './sharing.js';
import { addStaffing } from './staffing.js';
import { createStudio } from './studio.js';
import { addWork } from './work.js';

// Each step receives `demo`, extended with the results of the earlier steps.
const SEED_STEPS = [
  foundCompany,
  addContracts,
  addInstructions,
  planRounds,
  addNewcomer,
  addCalendar,
  addRequests,
  addStaffing,
  addWork,
  addReports,
  addChecks,
  addAppointments,
  addOrders,
  addComplaints,
  addAnnouncements,
  changeInstructions,
  addPayroll,
  shareWithClients,
  addDeletionRequest,
  readOldNotifications,
];

export const loadDemoOnce = async services => {
  const found = await services.pool.query(
    'select from users where login = $1',
    [DEMO_LOGINS.manager],
  );
  if (found.rowCount > 0) return;

  console.log('Loading the demo company…');
  const demo = await createStudio(services);
  for (const runStep of SEED_STEPS) Object.assign(demo, await runStep(demo));
};
