import { formatAddress } from '@tidyround/domain/sites/address';
import { useTranslation } from '../../Context/Language.js';
import { joinLabels } from '../../Controls/Text.js';
import { useRecordSelector } from '../../Hooks/useRecords.js';
import {
  ARCHIVE_VIEWS,
  AdminList,
  archivableRow,
} from '../Admin/Controls/AdminList.js';
import { selectSites } from '../Admin/selectors.js';

export const SitesScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const rows = useRecordSelector(selectSites).map(({ site, sectorCount }) => {
    const address = formatAddress(site);
    const sectorsLabel = t('admin.sectors.count', { count: sectorCount });
    return {
      ...archivableRow(site, [site.clientName, address, sectorsLabel]),
      subtitle: joinLabels(site.clientName, address) || sectorsLabel,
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
      onOpen={({ id }) => navigation.navigate('Site', { id })}
    />
  );
};
