import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';
import { Card } from '../../../Controls/Card.js';
import { Row } from '../../../Controls/Row.js';
import { joinLabels } from '../../../Controls/Text.js';
import { useShareFile } from '../../../Hooks/useShareFile.js';
import { useColumnCount } from '../Controls/Grid.js';

export const SiteCard = ({ site, period }) => {
  const { t } = useTranslation();
  const share = useShareFile();
  const hasRoom = useColumnCount() > 1;

  const fileName = `${site.name} ${period.from} ${period.to}`;
  const request = { path: `/sites/${site.id}/pdf`, params: period };
  const button = (
    <Button
      small
      icon="share-variant-outline"
      title={t('insights.clientPdf')}
      onPress={() => share(fileName, 'pdf', request)}
    />
  );
  return (
    <Card>
      <Row
        icon="office-building-outline"
        title={site.name}
        subtitle={joinLabels(site.clientName, site.addressText)}
        action={hasRoom && button}
      />
      {!hasRoom && button}
    </Card>
  );
};
