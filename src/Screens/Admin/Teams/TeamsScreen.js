import { isLead } from '@tidyround/domain/people/roles';
import { useTranslation } from '../../../Context/Language.js';
import { useRecordSelector } from '../../../Hooks/useRecords.js';
import { AdminList } from '../Controls/AdminList.js';
import { selectTeams } from '../selectors.js';

export const TeamsScreen = () => {
  const { t } = useTranslation();
  const rows = useRecordSelector(selectTeams).map(
    ({ team: { id, name }, supervisor, agentCount }) => {
      const isLed = supervisor?.active && isLead(supervisor);
      return {
        id,
        title: name,
        cells: [
          isLed ? supervisor.displayName : '',
          t('admin.teams.agentCount', { count: agentCount }),
        ],
        status: !isLed && {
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
      headings={[t('fieldNames.supervisorId'), t('fieldNames.agentIds')]}
    />
  );
};
