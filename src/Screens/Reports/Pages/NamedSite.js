import { useTranslation } from '../../../Context/Language.js';
import { Card } from '../../../Controls/Card.js';
import { Row } from '../../../Controls/Row.js';
import { joinLabels } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useRecord } from '../../../Hooks/useRecords.js';
import { useOpenPage } from '../../../Navigation/useOpenPage.js';

/** The site, and the unstarted visit, that a report with no intervention names. */
export const NamedSite = ({ report: { siteId, visit } }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const site = useRecord('sites', siteId);
  const openSite = useOpenPage('sites', siteId);
  if (!site) return null;

  const subtitle =
    visit && joinLabels(t('planning.assignment'), format.day(visit.date));
  return (
    <Card>
      <Row
        icon="office-building-outline"
        title={site.name}
        subtitle={subtitle}
        onPress={openSite}
      />
    </Card>
  );
};
