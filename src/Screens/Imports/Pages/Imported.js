import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';
import { Card, Section } from '../../../Controls/Card.js';
import { IconCircle } from '../../../Controls/Icon.js';
import { Note } from '../../../Controls/Note.js';
import { Screen } from '../../../Controls/Screen/Screen.js';
import { Text } from '../../../Controls/Text.js';
import { useGoBack } from '../../../Hooks/useGoBack.js';
import { useOpen } from '../../../Navigation/useOpen.js';
import { LostSlips } from '../../Admin/People/LostSlips.js';
import { SlipsButton } from '../../Admin/People/Slips.js';
import { SUBJECTS } from '../../Admin/subjects.js';
import { ActionCounts } from '../Controls/ActionChip.js';

export const Imported = ({ kind, result: { rows, slips } }) => {
  const { t } = useTranslation();
  const open = useOpen();
  const goBack = useGoBack();
  const count = slips.length;
  const footer = (
    <>
      <Button
        fill
        kind="outline"
        title={t('imports.seeList')}
        onPress={() => open(SUBJECTS[kind].list)}
      />
      <Button
        fill
        kind={count > 0 ? 'outline' : 'solid'}
        title={t('common.done')}
        onPress={goBack}
      />
    </>
  );

  return (
    <Screen title={t('imports.title')} footer={footer}>
      <Card style={{ alignItems: 'center', paddingVertical: 32 }}>
        <IconCircle icon="check" tone="good" size={72} />
        <Text variant="heading" role="alert" center>
          {t('imports.finished')}
        </Text>
        <ActionCounts rows={rows} style={{ justifyContent: 'center' }} />
      </Card>
      {count > 0 && (
        <Section
          icon="card-account-details-outline"
          title={t('slips.title', { count })}
          aside={String(count)}
        >
          <Note tone="warning">{t('slips.shownOnce', { count })}</Note>
          <SlipsButton slips={slips} />
        </Section>
      )}
      {count === 0 && <LostSlips userIds={rows.map(row => row.invitedId)} />}
    </Screen>
  );
};
