import { isLead } from '@tidyround/domain/people/roles';
import { byName } from '@tidyround/domain/text/sorting';
import { useTranslation } from '../../../Context/Language.js';
import { useRecords } from '../../../Hooks/useRecords.js';
import { AdminList } from '../Controls/AdminList.js';

export const TeamsScreen = () => {
  const { t } = useTranslation();
  const records = useRecords();
  const rows = byName(records.all('teams')).map(
    ({ id, name, supervisorId }) => {
      const supervisor = records.get('users', supervisorId);
      const isLed = supervisor?.active && isLead(supervisor);
      const count = records
        .where('users', { teamId: id, active: true })
        .filter(user => !isLead(user)).length;
      return {
        id,
        title: name,
        cells: [
          isLed ? supervisor.displayName : '',
          t('admin.teams.agentCount', { count }),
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
