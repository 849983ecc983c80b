import { getContractMin } from '@tidyround/domain/contracts/workContracts';
import { formatMinutes } from '@tidyround/domain/translations/formats';
import { formatSlot } from './formatSlot.js';

/** Says why a person is not free, for a conflict of `createConflictFinder`. */
export const formatConflict = (
  records,
  { kind, date, slot },
  { t, format },
) => {
  const day = format.date(date, 'weekdayShort');
  if (kind === 'left') return t('availability.lastDay', { day });
  if (kind === 'absent') return t('availability.absentOn', { day });

  const { start, end } = slot;
  if (kind === 'appointment') return t('cover.hasAppointment', { start, end });
  if (kind === 'visit') {
    const site = records.get('sites', slot.siteId)?.name;
    return t('cover.busy', { site, start, end });
  }
  const weekday = format.date(date, 'weekdayFullName');
  return slot.isAllDay
    ? t('availability.neverOnDay', { weekday })
    : t('availability.neverInSlot', { weekday, slot: formatSlot(slot) });
};

/** Returns "18 h of 20 h", or "18 h" for a person with no contract hours on `date`. */
export const formatPlannedHours = (
  records,
  { userId, date, plannedMin },
  t,
) => {
  const contractMin = getContractMin(records, userId, date);
  const planned = formatMinutes(plannedMin, t);
  return contractMin === null
    ? planned
    : t('contracts.plannedOfContract', {
        planned,
        contract: formatMinutes(contractMin, t),
      });
};

/** The warning for a change that takes weekly hours up from `previousMin` and above the contract, or false. */
export const formatContractWarning = (
  records,
  { userId, date, plannedMin, previousMin },
  t,
) => {
  const contractMin = getContractMin(records, userId, date) ?? Infinity;
  return (
    Math.round(plannedMin) > Math.max(contractMin, Math.round(previousMin)) &&
    t('availability.aboveContract', {
      name: records.get('users', userId)?.displayName,
      planned: formatMinutes(plannedMin, t),
      contract: formatMinutes(contractMin, t),
    })
  );
};
