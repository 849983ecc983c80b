import admin from './admin.js';
import announcements from './announcements.js';
import appointments from './appointments.js';
import board from './board.js';
import clientDocuments from './clientDocuments.js';
import closures from './closures.js';
import common from './common.js';
import complaints from './complaints.js';
import coverRequests from './coverRequests.js';
import errors from './errors.js';
import handovers from './handovers.js';
import home from './home.js';
import hours from './hours.js';
import imports from './imports.js';
import insights from './insights.js';
import inspections from './inspections.js';
import interventions from './interventions.js';
import notifications from './notifications.js';
import orders from './orders.js';
import pages from './pages.js';
import payroll from './payroll.js';
import phone from './phone.js';
import photos from './photos.js';
import planning from './planning.js';
import presence from './presence.js';
import quality from './quality.js';
import repeats from './repeats.js';
import reports from './reports.js';
import requests from './requests.js';
import settings from './settings.js';
import sharedPhone from './sharedPhone.js';
import signIn from './signIn.js';
import sync from './sync.js';

export const strings = [
  admin,
  announcements,
  appointments,
  board,
  clientDocuments,
  closures,
  common,
  complaints,
  coverRequests,
  errors,
  handovers,
  home,
  hours,
  imports,
  insights,
  inspections,
  interventions,
  notifications,
  orders,
  pages,
  payroll,
  phone,
  photos,
  planning,
  presence,
  quality,
  repeats,
  reports,
  requests,
  settings,
  sharedPhone,
  signIn,
  sync,
];
