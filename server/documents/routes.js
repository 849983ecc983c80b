import { MOST_ROWS } from '@tidyround/domain/imports/kinds';
import { isManager } from '@tidyround/domain/people/roles';
import { login } from '@tidyround/domain/people/users';
import { requiredText } from '@tidyround/domain/records/fields';
import { LANGUAGES } from '@tidyround/domain/translations/languages';
import { z } from 'zod';
import { ignoreFields } from '../http/requestBody.js';
import { createJobHandler, respondWithJob } from '../workers/jobHandler.js';

const REPORT_JOB = new URL('./reportPdf.js', import.meta.url);
const CHECK_JOB = new URL('./checkPdf.js', import.meta.url);
const SLIPS_JOB = new URL('./slipsPdf.js', import.meta.url);

// A slip may be a whole user record, as an invitation returns it.
const buildSlipSchema = usersTable =>
  z.strictObject({
    ...ignoreFields([...usersTable.recordFields]),
    displayName: requiredText(120),
    login,
    temporaryPassword: requiredText(40),
    locale: z.enum(LANGUAGES).optional(),
  });

export const createDocumentRoutes = context => {
  const sendSlips = ({ caller, body, req }, res) => {
    const { slips, address = `${req.protocol}://${req.host}` } = body;
    const input = { caller, slips, address };
    return respondWithJob(context, res, { url: SLIPS_JOB, input });
  };

  const slipSchema = buildSlipSchema(context.tables.get('users'));
  return [
    {
      method: 'GET',
      path: '/reports/:id/pdf',
      handle: createJobHandler(context, REPORT_JOB),
    },
    {
      method: 'GET',
      path: '/quality-checks/:id/pdf',
      handle: createJobHandler(context, CHECK_JOB),
    },
    {
      method: 'POST',
      path: '/login-slips',
      allows: isManager,
      body: {
        address: requiredText(200).optional(),
        slips: z.array(slipSchema).min(1).max(MOST_ROWS),
      },
      handle: sendSlips,
    },
  ];
};
