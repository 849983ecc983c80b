import { isLead } from '@tidyround/domain/people/roles';
import { useTranslation } from '../../Context/Language.js';
import { SharePdfButton } from '../../Controls/SharePdfButton.js';
import { useMe, useRecord } from '../../Hooks/useRecords.js';

export const VisitProofButton = ({
  intervention: { id, siteId, date, outcome },
}) => {
  const { t } = useTranslation();
  const me = useMe();
  const site = useRecord('sites', siteId);
  if (!isLead(me) || outcome !== 'done' || !site) return null;

  const title = t('clientReports.proof');
  return (
    <SharePdfButton
      fill={false}
      kind="outline"
      entity="interventions"
      id={id}
      title={title}
      fileName={`${title} ${site.name} ${date}`}
    />
  );
};
