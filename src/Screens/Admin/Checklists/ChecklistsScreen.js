import { checklistFor, templateOf } from '@tidyround/domain/quality/templates';
import { byName } from '@tidyround/domain/text/sorting';
import { useTranslation } from '../../../Context/Language.js';
import { useAll, useWhere } from '../../../Hooks/useRecords.js';
import { AdminList } from '../Controls/AdminList.js';
import { SUBJECTS } from '../subjects.js';

export const ChecklistsScreen = ({ navigation }) => {
  const { t, i18n } = useTranslation();
  const templates = useAll('checklist-templates');
  const sites = byName(useWhere('sites', { active: true }));

  const rows = [
    { id: null, name: t('admin.checklists.default') },
    ...sites,
  ].map(({ id: siteId, name }) => {
    const template = templateOf(templates, siteId);
    const countItems = () =>
      t('admin.checklists.itemCount', {
        count: checklistFor(templates, siteId, i18n.language).length,
      });
    return {
      id: template?.id ?? `for ${siteId}`,
      title: name,
      icon: siteId && SUBJECTS.sites.icon,
      cells: [
        siteId && !template ? t('admin.checklists.usesDefault') : countItems(),
      ],
      params: template ? { id: template.id } : { siteId: siteId ?? undefined },
    };
  });

  return (
    <AdminList
      subject="checklists"
      rows={rows}
      headings={[t('admin.checklists.one')]}
      onOpen={({ params }) => navigation.navigate('ChecklistForm', params)}
      onCreate={null}
    />
  );
};
