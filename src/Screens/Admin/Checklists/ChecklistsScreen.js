import { checklistFor, templateOf } from '@tidyround/domain/quality/templates';
import { byName } from '@tidyround/domain/text/sorting';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { optionsOf } from '../../../Controls/Forms/options.js';
import { PickerSheet } from '../../../Controls/Sheets/PickerSheet.js';
import { useAll } from '../../../Hooks/useRecords.js';
import { AdminList } from '../Controls/AdminList.js';

export const ChecklistsScreen = ({ navigation }) => {
  const { t, i18n } = useTranslation();
  const templates = useAll('checklist-templates');
  const sites = useAll('sites');
  const [isChoosing, setIsChoosing] = useState(false);
  const hasOwn = ({ id }) => Boolean(templateOf(templates, id));

  // Until someone saves it, the default checklist is the standard one and has no record.
  const rows = [
    { id: null, name: t('admin.checklists.default') },
    ...byName(sites.filter(hasOwn)),
  ].map(site => {
    const labels = checklistFor(templates, site.id, i18n.language);
    const templateId = templateOf(templates, site.id)?.id;
    const size = t('admin.checklists.itemCount', { count: labels.length });
    return {
      id: templateId ?? 'standard',
      templateId,
      title: site.name,
      subtitle: size,
      cells: [labels.join(', '), size],
    };
  });

  return (
    <>
      <AdminList
        subject="checklists"
        rows={rows}
        headings={[t('fieldNames.labels'), '']}
        onOpen={({ templateId }) =>
          navigation.navigate('ChecklistForm', templateId && { id: templateId })
        }
        onCreate={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <PickerSheet
          title={t('admin.checklists.whichSite')}
          options={optionsOf(sites.filter(site => !hasOwn(site)))}
          onChange={siteId => navigation.navigate('ChecklistForm', { siteId })}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
};
