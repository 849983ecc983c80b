/** Resent after a restore, and sent with the delivery token after a sign-out. */
const FIELD_WORK = 'field_work';

/** Resent after a restore. After a sign-out it waits for its author. */
const RESENT = 'resent';

/** Never resent: it grants rights, or approves figures that a restore may have changed. */
const NEVER_RESENT = 'never_resent';

/**
 * By command name, how devices protect its writes. Every command needs a line.
 * It imports no command, so that reading it does not load the registry.
 */
export const DURABILITY = {
  startVisit: FIELD_WORK,
  cancelVisit: FIELD_WORK,
  changeStatus: FIELD_WORK,
  tickTasks: FIELD_WORK,
  createAdHoc: FIELD_WORK,
  createReport: FIELD_WORK,
  editReport: FIELD_WORK,
  handleReport: RESENT,
  withdrawPhoto: RESENT,

  editIntervention: RESENT,
  addHours: RESENT,
  correctHours: RESENT,
  acceptHours: NEVER_RESENT,
  approvePayroll: NEVER_RESENT,
  closePayroll: NEVER_RESENT,
  reopenPayroll: NEVER_RESENT,

  createAssignment: RESENT,
  editAssignment: RESENT,
  createClosure: RESENT,
  deleteClosure: RESENT,
  createHoliday: RESENT,
  editHoliday: RESENT,
  deleteHoliday: RESENT,
  createHandover: RESENT,
  createUnavailability: RESENT,
  deleteUnavailability: RESENT,
  askCover: RESENT,
  answerCover: RESENT,

  createSite: RESENT,
  editSite: RESENT,
  createSector: RESENT,
  editSector: RESENT,
  createSiteInstructions: RESENT,
  editSiteInstructions: RESENT,
  markInstructionsRead: RESENT,

  createAnnouncement: RESENT,
  endAnnouncement: RESENT,
  acknowledgeAnnouncement: RESENT,

  createWorkContract: RESENT,
  editWorkContract: RESENT,
  deleteWorkContract: RESENT,
  createSiteContract: RESENT,
  editSiteContract: RESENT,
  deleteSiteContract: RESENT,

  createCheck: RESENT,
  editCheck: RESENT,
  voidCheck: RESENT,
  signCheck: RESENT,
  createTemplate: RESENT,
  editTemplate: RESENT,
  deleteTemplate: RESENT,

  createAppointment: RESENT,
  editAppointment: RESENT,
  confirmAppointment: RESENT,
  askAnotherTime: RESENT,
  keepAppointmentTime: RESENT,
  closeAppointment: RESENT,
  addFollowUp: RESENT,

  createCatalogueItem: RESENT,
  editCatalogueItem: RESENT,
  createOrder: RESENT,
  decideOrder: RESENT,
  deliverOrder: RESENT,
  deleteOrder: RESENT,

  createRequest: RESENT,
  markAbsent: RESENT,
  moveRequest: RESENT,
  amendRequest: RESENT,
  commentOnRequest: RESENT,
  withdrawRequest: RESENT,

  shareReport: RESENT,
  shareCheck: RESENT,
  shareComplaint: RESENT,
  shareAdHoc: RESENT,

  editOrganization: RESENT,
  createTeam: RESENT,
  // A team's supervisor reads its records, so this is a change of rights.
  editTeam: NEVER_RESENT,
  inviteUser: NEVER_RESENT,
  editUser: NEVER_RESENT,
  requestDeletion: RESENT,
  withdrawDeletion: RESENT,
  completeDeletion: NEVER_RESENT,

  setPreferences: RESENT,
  editPreferences: RESENT,
  // A resent write creates its notifications again, under new ids.
  markRead: NEVER_RESENT,
};

export const isResendable = ({ command }) =>
  [FIELD_WORK, RESENT].includes(DURABILITY[command]);

/** Whether `write` is the field work of `userId`. Ad-hoc work for someone else is planning. */
export const isFieldWork = ({ command, body }, userId) =>
  DURABILITY[command] === FIELD_WORK &&
  [body.agentIds ?? []].flat().every(agentId => agentId === userId);
