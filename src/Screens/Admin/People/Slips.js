import { useUserSession } from '../../../Context/Engine.js';
import { useTranslation } from '../../../Context/Language.js';
import { Avatar } from '../../../Controls/Avatar.js';
import { Button } from '../../../Controls/Button.js';
import { Card } from '../../../Controls/Card.js';
import { ShowMore } from '../../../Controls/Lists/ShowMore.js';
import { Note } from '../../../Controls/Note.js';
import { Row } from '../../../Controls/Row.js';
import { Sheet } from '../../../Controls/Sheets/Sheet.js';
import { useShareFile } from '../../../Hooks/useShareFile.js';
import { Facts } from '../Controls/Facts.js';

/** Prints or shares the slips as one PDF. */
export const SlipsButton = ({ slips, ...button }) => {
  const { t } = useTranslation();
  const share = useShareFile();
  const address = useUserSession().account.serverUrl;
  const count = slips.length;
  const request = {
    method: 'POST',
    path: '/login-slips',
    body: { address, slips },
    timeout: 0,
  };
  return (
    <Button
      icon="printer-outline"
      title={t('slips.print', { count })}
      onPress={() => share(t('slips.title', { count }), 'pdf', request)}
      {...button}
    />
  );
};

export const SlipList = ({ slips }) => {
  const { t } = useTranslation();
  const { serverUrl } = useUserSession().account;
  const count = slips.length;
  return (
    <>
      <Note tone="warning">{t('slips.shownOnce', { count })}</Note>
      <ShowMore
        items={slips}
        first={2}
        renderItem={slip => (
          <Card>
            <Row
              leading={<Avatar name={slip.displayName} size={38} />}
              title={slip.displayName}
            />
            <Facts
              facts={[
                [t('slips.address'), serverUrl],
                [t('slips.login'), slip.login],
                [t('slips.password'), slip.temporaryPassword],
              ]}
            />
          </Card>
        )}
      />
    </>
  );
};

export const SlipsSheet = ({ slips, onClose }) => {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('slips.title', { count: slips.length })}
      onClose={onClose}
      footer={<SlipsButton fill slips={slips} />}
    >
      <SlipList slips={slips} />
    </Sheet>
  );
};
