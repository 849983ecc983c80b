import { ABSENCE_KINDS } from '../requests/absences.js';
import { formatMinutes } from '../translations/formats.js';
import { listNonZeroAmounts, sumAbsences } from './amounts.js';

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

export const preventLineBreaks = text => text.replaceAll(' ', '\u00a0');

/** The amounts that are not zero or `omitted`, such as "Night 4 h · Travel 30 min". */
export const formatAmounts = (amounts, t, options = {}) => {
  const { omitted, formatAmount = formatMinutes } = options;
  return listNonZeroAmounts(amounts)
    .filter(([name]) => name !== omitted)
    .map(([name, minutes]) =>
      preventLineBreaks(
        `${getAmountLabel(name, t)} ${formatAmount(minutes, t)}`,
      ),
    )
    .join(' · ');
};

const COLUMN_MINUTES = {
  night: amounts => amounts.nightMin,
  sunday: amounts => amounts.sundayMin,
  holiday: amounts => amounts.holidayMin,
  travel: amounts => amounts.travelMin,
  extra: amounts => amounts.extraMin,
  overtime: amounts => amounts.overtimeMin,
  absent: sumAbsences,
};

/** The `{ title, getMinutes }` of the columns that follow "Worked", without those that are empty in all `rows`. */
export const listCategoryColumns = (rows, t) =>
  Object.entries(COLUMN_MINUTES)
    .filter(([, getMinutes]) => rows.some(row => getMinutes(row) > 0))
    .map(([name, getMinutes]) => ({
      title: t(`payroll.columns.${name}`),
      getMinutes,
    }));
