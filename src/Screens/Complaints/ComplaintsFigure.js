import { useToday } from '../../Context/Clock.js';
import { useTranslation } from '../../Context/Language.js';
import { FigureTile } from '../../Controls/RecordPage/FigureTile.js';
import { useRecordSelector } from '../../Hooks/useRecords.js';
import { useOpen } from '../../Navigation/useOpen.js';
import { formatFixTime } from './formatFixTime.js';
import { selectSiteComplaints } from './selectors.js';

const getDetail = (t, { overdueCount, lastFixMin }) => {
  if (overdueCount > 0)
    return t('complaints.overdueCount', { count: overdueCount });
  if (lastFixMin === null) return null;
  return t('complaints.lastFixedIn', {
    duration: formatFixTime(t, lastFixMin),
  });
};

export const ComplaintsFigure = ({ site }) => {
  const { t } = useTranslation();
  const open = useOpen();
  const figures = useRecordSelector(selectSiteComplaints, site.id, useToday());
  return (
    <FigureTile
      label={t('complaints.open')}
      value={figures.openCount}
      tone={figures.overdueCount > 0 ? 'bad' : undefined}
      detail={getDetail(t, figures)}
      onPress={() =>
        open('Requests', {
          type: 'complaint',
          siteId: site.id,
          status: 'ongoing',
        })
      }
    />
  );
};
