import { byName } from '@tidyround/domain/text/sorting';
import { useTranslation } from '../../../Context/Language.js';
import { useAll } from '../../../Hooks/useRecords.js';
import {
  ARCHIVE_VIEWS,
  AdminList,
  archivableRow,
} from '../Controls/AdminList.js';

export const CatalogueScreen = () => {
  const { t } = useTranslation();
  const rows = byName(useAll('catalogue-items')).map(item =>
    archivableRow(item, [item.unit]),
  );
  return (
    <AdminList
      subject="catalogue"
      rows={rows}
      headings={[t('fieldNames.unit')]}
      views={ARCHIVE_VIEWS}
    />
  );
};
