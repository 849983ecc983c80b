import { isLead } from '@tidyround/domain/people/roles';
import { useTranslation } from '../../../Context/Language.js';
import { useRecordSelector } from '../../../Hooks/useRecords.js';
import {
  ARCHIVE_VIEWS,
  AdminList,
  archivableRow,
} from '../Controls/AdminList.js';
import { selectTeams } from '../selectors.js';

export const TeamsScreen = () => {
  const { t } = useTranslation();
  const rows = useRecordSelector(selectTeams).map(
    ({ team, supervisor, agentCount }) => {
      const isLed = supervisor?.active && isLead(supervisor);
      return {
        ...archivableRow(team, [
          isLed ? supervisor.displayName : '',
          t('admin.teams.agentCount', { count: agentCount }),
        ]),
        status: team.active &&
          !isLed && {
            label: t('admin.teams.unled'),
            icon: 'alert-outline',
            tone: 'warning',
          },
      };
    },
  );
  return (
    <AdminList
      subject="teams"
      rows={rows}
      views={ARCHIVE_VIEWS}
      headings={[t('fieldNames.supervisorId'), t('fieldNames.agentIds')]}
    />
  );
};
