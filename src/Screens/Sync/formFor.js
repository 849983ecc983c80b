import { RECORD_SCREENS } from '../../Navigation/recordScreens.js';

const FORM_COMMANDS = [
  ...['createAssignment', 'editAssignment', 'createAdHoc', 'editIntervention'],
  ...['createReport', 'editReport', 'createCheck', 'editCheck'],
  ...['createAppointment', 'editAppointment', 'createOrder', 'createRequest'],
  ...['createAnnouncement', 'editSiteInstructions'],
];

// Buttons and sheets send these through the same commands. A form would drop them.
const NOT_IN_FORMS = ['cancelled', 'outcome', 'followUpDue', 'followUpDone'];

const isFromForm = write =>
  FORM_COMMANDS.includes(write.command) &&
  !NOT_IN_FORMS.some(name => name in write.body);

/** The `[screen, params]` in which a write that was not sent can be edited, if any. */
export const formFor = (write, records) => {
  const { id, entity, recordId, method, body } = write;
  const isEdit = method === 'PATCH';
  const stillFits = isEdit === Boolean(records.get(entity, recordId));
  if (!stillFits || !isFromForm(write)) return null;

  const edited = isEdit && { id: recordId, ...(body.on && { date: body.on }) };
  const form = body.complainant ? 'ComplaintForm' : RECORD_SCREENS[entity].form;
  return [form, { rejectedWriteId: id, ...edited }];
};
