import {
  createAppointment,
  editAppointment,
} from '@tidyround/domain/appointments/scheduling';
import {
  createAdHoc,
  editIntervention,
} from '@tidyround/domain/interventions/adHoc';
import { createOrder } from '@tidyround/domain/orders/orders';
import { createAssignment } from '@tidyround/domain/planning/assignments';
import { editAssignment } from '@tidyround/domain/planning/editAssignment';
import { createCheck, editCheck } from '@tidyround/domain/quality/checks';
import { resolveCommand } from '@tidyround/domain/commands/routing';
import { createReport, editReport } from '@tidyround/domain/reports/reports';
import { createRequest } from '@tidyround/domain/requests/filing';
import { RECORD_SCREENS } from '../../Navigation/recordScreens.js';

const MADE_IN_FORMS = [
  ...[createAssignment, editAssignment, createAdHoc, editIntervention],
  ...[createReport, editReport, createCheck, editCheck],
  ...[createAppointment, editAppointment, createOrder, createRequest],
];

// Buttons and sheets send these through the same commands. A form would drop them.
const NOT_IN_FORMS = ['cancelled', 'outcome', 'followUpDue', 'followUpDone'];

const isFromForm = write =>
  MADE_IN_FORMS.includes(resolveCommand(write).command) &&
  !NOT_IN_FORMS.some(name => name in write.body);

/** The `[screen, params]` in which a write that was not sent can be edited, if any. */
export const formFor = (write, records) => {
  const { id, entity, recordId, method, body } = write;
  const isEdit = method === 'PATCH';
  const stillFits = isEdit === Boolean(records.get(entity, recordId));
  if (!stillFits || !isFromForm(write)) return null;

  const edited = isEdit && { id: recordId, ...(body.on && { date: body.on }) };
  return [RECORD_SCREENS[entity].form, { rejectedWriteId: id, ...edited }];
};
