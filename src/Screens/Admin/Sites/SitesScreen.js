import { byName } from '@tidyround/domain/text/sorting';
import { useTranslation } from '../../../Context/Language.js';
import { joinLabels } from '../../../Controls/Text.js';
import { useRecords } from '../../../Hooks/useRecords.js';
import {
  ARCHIVE_VIEWS,
  AdminList,
  archivableRow,
} from '../Controls/AdminList.js';

export const SitesScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const records = useRecords();
  const rows = byName(records.all('sites')).map(site => {
    const address = site.addressText.replaceAll('\n', ', ');
    const sectors = records.where('sectors', { siteId: site.id, active: true });
    const sectorCount = t('admin.sectors.count', { count: sectors.length });
    return {
      ...archivableRow(site, [site.clientName, address, sectorCount]),
      subtitle: joinLabels(site.clientName, address) || sectorCount,
    };
  });
  return (
    <AdminList
      subject="sites"
      rows={rows}
      headings={[
        t('fieldNames.clientName'),
        t('fieldNames.addressText'),
        t('admin.sectors.title'),
      ]}
      views={ARCHIVE_VIEWS}
      onOpen={({ id }) => navigation.navigate('SiteSetup', { id })}
    />
  );
};
