import { adminRoutes } from '../Screens/Admin/routes.js';
import { announcementRoutes } from '../Screens/Announcements/routes.js';
import { appointmentRoutes } from '../Screens/Appointments/routes.js';
import { clientReportRoutes } from '../Screens/ClientReports/routes.js';
import { closureRoutes } from '../Screens/Closures/routes.js';
import { complaintRoutes } from '../Screens/Complaints/routes.js';
import { contractRoutes } from '../Screens/Contracts/routes.js';
import { handoverRoutes } from '../Screens/Handover/routes.js';
import { homeRoutes } from '../Screens/Home/routes.js';
import { hoursRoutes } from '../Screens/Hours/routes.js';
import { importRoutes } from '../Screens/Imports/routes.js';
import { insightRoutes } from '../Screens/Insights/routes.js';
import { instructionRoutes } from '../Screens/Instructions/routes.js';
import { interventionRoutes } from '../Screens/Interventions/routes.js';
import { notificationRoutes } from '../Screens/Notifications/routes.js';
import { orderRoutes } from '../Screens/Orders/routes.js';
import { payrollRoutes } from '../Screens/Payroll/routes.js';
import { peopleRoutes } from '../Screens/People/routes.js';
import { planningRoutes } from '../Screens/Planning/routes.js';
import { presenceRoutes } from '../Screens/Presence/routes.js';
import { qualityRoutes } from '../Screens/Quality/routes.js';
import { reportRoutes } from '../Screens/Reports/routes.js';
import { requestRoutes } from '../Screens/Requests/routes.js';
import { settingsRoutes } from '../Screens/Settings/routes.js';
import { siteRoutes } from '../Screens/Sites/routes.js';
import { syncRoutes } from '../Screens/Sync/routes.js';

/**
 * Each is `{ name, path, getComponent }`, and `isFor(user)` unless it is for
 * everyone. `section` names its sidebar item, if `path` does not start with that
 * item's. Metro evaluates an import on first use, so a screen's modules are not
 * evaluated until `getComponent` is called.
 */
export const ROUTES = [
  ...homeRoutes,
  ...planningRoutes,
  ...closureRoutes,
  ...handoverRoutes,
  ...interventionRoutes,
  ...presenceRoutes,
  ...reportRoutes,
  ...qualityRoutes,
  ...siteRoutes,
  ...peopleRoutes,
  ...orderRoutes,
  ...requestRoutes,
  ...complaintRoutes,
  ...appointmentRoutes,
  ...announcementRoutes,
  ...instructionRoutes,
  ...notificationRoutes,
  ...hoursRoutes,
  ...payrollRoutes,
  ...contractRoutes,
  ...insightRoutes,
  ...clientReportRoutes,
  ...syncRoutes,
  ...adminRoutes,
  ...importRoutes,
  ...settingsRoutes,
];
