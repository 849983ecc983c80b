/** The screen that shows each entity's records, and the one that edits them. Both take `{ id }`. */
export const RECORD_SCREENS = {
  assignments: { detail: 'Visit', form: 'AssignmentForm' },
  interventions: { detail: 'Intervention', form: 'InterventionForm' },
  reports: { detail: 'Report', form: 'ReportForm' },
  'quality-checks': { detail: 'Check', form: 'CheckForm' },
  appointments: { detail: 'Appointment', form: 'AppointmentForm' },
  orders: { detail: 'Order', form: 'OrderForm' },
  requests: { detail: 'Request', form: 'RequestForm' },
  announcements: { detail: 'Announcement', form: 'AnnouncementForm' },
  'site-instructions': { detail: 'Instructions', form: 'InstructionsForm' },
  'deletion-requests': { detail: 'DeletionRequests' },
};
