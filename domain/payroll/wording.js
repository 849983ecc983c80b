import { ABSENCE_KINDS } from '../requests/absences.js';

/** The label of a name from `listAmounts`. */
export const getAmountLabel = (name, t) =>
  ABSENCE_KINDS.includes(name)
    ? t(`requests.absenceKinds.${name}`)
    : t(`payroll.categories.${name}`);

/** The name of a month's file, whose `kind` is 'payroll', 'weeks' or 'timesheets'. */
export const getFileTitle = (kind, { month, status }, t) => {
  const title = t(`payroll.fileTitles.${kind}`, { month });
  return status === 'open' ? t('payroll.draftTitle', { title }) : title;
};
