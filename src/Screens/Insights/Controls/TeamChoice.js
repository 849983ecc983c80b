import { isManager } from '@tidyround/domain/people/roles';
import { useTranslation } from '../../../Context/Language.js';
import { Line } from '../../../Controls/Layout.js';
import {
  RecordFilter,
  bindFilter,
} from '../../../Controls/Lists/FilterChip.js';
import { Caption } from '../../../Controls/Text.js';
import { useLedTeams } from '../../../Hooks/useLedTeams.js';
import { useMe } from '../../../Hooks/useRecords.js';

export const TeamChoice = ({ teamId, onChange }) => {
  const { t } = useTranslation();
  const me = useMe();
  const teams = useLedTeams();
  if (teams.length === 0) return null;
  if (teams.length === 1 && !isManager(me))
    return <Caption>{teams[0].name}</Caption>;
  return (
    <Line>
      <RecordFilter
        title={t('fieldNames.teamId')}
        records={teams}
        {...bindFilter('teamId', { teamId }, onChange)}
      />
    </Line>
  );
};
