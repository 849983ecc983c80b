import {
  createConflictFinder,
  indexAssignmentsByUser,
} from '@tidyround/domain/planning/conflicts';
import { sumWeeklyMinutes } from '@tidyround/domain/planning/workload';
import { useToday } from '../../../Context/Clock.js';
import { useTranslation } from '../../../Context/Language.js';
import { selectCrewCandidates } from '../../../Controls/Forms/CrewField.js';
import { optionsOf } from '../../../Controls/Forms/options.js';
import { PickerSheet } from '../../../Controls/Sheets/PickerSheet.js';
import { joinLabels } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useMe, useRecordSelector } from '../../../Hooks/useRecords.js';
import { formatConflict, formatPlannedHours } from '../formatAvailability.js';

/** By user id, whether each person whom `me` reaches is free for `plans`, and their weekly hours. */
const selectSubtitles = (records, plans, { me, today, t, format }) => {
  const findConflicts = createConflictFinder({
    records,
    timeZone: format.timeZone,
  });
  const getAssignments = indexAssignmentsByUser(records);
  const date = plans[0]?.date ?? today;

  const formatAvailability = userId => {
    const conflicts = plans
      .map(plan => findConflicts(userId, plan)[0])
      .filter(Boolean);
    const free = plans.length - conflicts.length;
    if (conflicts.length === 0) return t('cover.free');
    return joinLabels(
      free > 0 && t('cover.partlyFree', { free, total: plans.length }),
      formatConflict(records, conflicts[0], { t, format }),
    );
  };
  const formatSubtitle = ({ id: userId, teamId }) => {
    const plannedMin = sumWeeklyMinutes(getAssignments(userId), date);
    const hours = formatPlannedHours(records, { userId, date, plannedMin }, t);
    return joinLabels(
      plans.length > 0 && formatAvailability(userId),
      plannedMin > 0 && t('availability.perWeek', { hours }),
      records.get('teams', teamId)?.name,
    );
  };
  return Object.fromEntries(
    selectCrewCandidates(records, me, []).map(user => [
      user.id,
      formatSubtitle(user),
    ]),
  );
};

/**
 * A PickerSheet of the people whom the user may plan, which says who is free for
 * `plans` and why not. `extraOptions` precede the people, and `excludedId` is left out.
 */
export const AgentPickerSheet = ({
  plans,
  extraOptions = [],
  excludedId,
  ...sheetProps
}) => {
  const { t } = useTranslation();
  const me = useMe();
  const context = { me, today: useToday(), t, format: useFormat() };
  const chosen = [sheetProps.value].flat();
  const candidates = useRecordSelector(selectCrewCandidates, me, chosen);
  const subtitles = useRecordSelector(selectSubtitles, plans, context);
  const options = optionsOf(
    candidates.filter(({ id }) => id !== excludedId),
    { chosen, subtitleOf: ({ id }) => subtitles[id] },
  );
  return (
    <PickerSheet options={[...extraOptions, ...options]} {...sheetProps} />
  );
};
