import { byName } from '@tidyround/domain/text/sorting';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../../Hooks/useRecords.js';
import {
  ARCHIVE_VIEWS,
  AdminList,
  archivableRow,
} from '../Controls/AdminList.js';

export const SitesScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const records = useRecords();
  const rows = byName(records.all('sites')).map(site =>
    archivableRow(site, [
      site.clientName,
      site.addressText.replaceAll('\n', ', '),
      t('admin.sectors.count', {
        count: records.where('sectors', { siteId: site.id, active: true })
          .length,
      }),
    ]),
  );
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
