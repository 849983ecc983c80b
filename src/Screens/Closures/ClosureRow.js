import { deleteClosure } from '@tidyround/domain/planning/closures';
import { joinList } from '@tidyround/domain/text/joinList';
import { useTranslation } from '../../Context/Language.js';
import { Row } from '../../Controls/Row.js';
import { SyncMark } from '../../Controls/Sync/SyncMark.js';
import { joinLabels } from '../../Controls/Text.js';
import { useRecordSelector } from '../../Hooks/useRecords.js';
import { useDaysText } from '../Requests/useDaysText.js';
import { DeleteButton } from './DeleteButton.js';

const MAX_NAMED_SITES = 3;

const selectSitesText = (records, { siteIds }, t) =>
  siteIds.length > MAX_NAMED_SITES
    ? t('closures.siteCount', { count: siteIds.length })
    : joinList(siteIds.map(id => records.get('sites', id)?.name));

export const ClosureRow = ({ closure, icon }) => {
  const { t } = useTranslation();
  const days = useDaysText()(closure);
  const sites = useRecordSelector(selectSitesText, closure, t);
  return (
    <Row
      icon={icon}
      title={days}
      subtitle={joinLabels(closure.reason, sites)}
      aside={<SyncMark id={closure.id} />}
      action={
        <DeleteButton
          key={closure.id}
          command={deleteClosure}
          record={closure}
          name={joinLabels(days, sites)}
          question={t('closures.deleteQuestion')}
          message={t('closures.deleteHint')}
          doneMessage={t('closures.deleted')}
        />
      }
    />
  );
};
