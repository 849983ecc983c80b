import { editCheck } from '@tidyround/domain/quality/checks';
import { useTranslation } from '../../Context/Language.js';
import { Section } from '../../Controls/Card.js';
import { Note } from '../../Controls/Note.js';
import { PhotoSection } from '../../Controls/Photos/PhotoSection.js';
import { Screen } from '../../Controls/Screen/Screen.js';
import { withRecord } from '../../Controls/Screen/withRecord.js';
import { SharePdfButton } from '../../Controls/SharePdfButton.js';
import { Text } from '../../Controls/Text.js';
import { useCan } from '../../Hooks/useCommands.js';
import { useRecordSelector } from '../../Hooks/useRecords.js';
import { ClientSharing } from '../ClientReports/ClientSharing.js';
import { CheckSummary } from './Pages/CheckSummary.js';
import { FollowUpMove } from './Pages/FollowUpMove.js';
import { ItemResults } from './Pages/ItemResults.js';
import { NextSteps } from './Pages/NextSteps.js';
import { StepsTaken } from './Pages/StepsTaken.js';
import { VoidButton } from './Pages/VoidButton.js';
import { selectCheckNames } from './selectors.js';
import { SignatureSection } from './Signature/SignatureSection.js';

const Check = ({ record: check, navigation }) => {
  const { t } = useTranslation();
  const { id, comment, photoIds } = check;
  const { site } = useRecordSelector(selectCheckNames, check);
  const canEdit = useCan(editCheck, check) && !check.voided;
  const edit = canEdit && {
    icon: 'pencil-outline',
    label: t('common.edit'),
    onPress: () => navigation.navigate('CheckForm', { id }),
  };
  const share = !check.voided && (
    <SharePdfButton
      entity="quality-checks"
      id={id}
      fileName={`${t('quality.check')} ${site} ${check.date}`}
    />
  );

  return (
    <Screen title={t('quality.check')} action={edit} footer={share}>
      {check.voided && (
        <Note tone="warning" icon="cancel">
          {t('quality.voidedBecause', { reason: check.voidReason })}
        </Note>
      )}
      {canEdit && <FollowUpMove check={check} />}
      <CheckSummary check={check} />
      {Boolean(comment) && (
        <Section icon="comment-text-outline" title={t('quality.comment')}>
          <Text selectable>{comment}</Text>
        </Section>
      )}
      <PhotoSection ids={photoIds} />
      <ItemResults items={check.items} />
      <SignatureSection check={check} />
      <ClientSharing entity="quality-checks" record={check} />
      <StepsTaken check={check} />
      {canEdit && <NextSteps check={check} />}
      {canEdit && <VoidButton check={check} />}
    </Screen>
  );
};

export const CheckScreen = withRecord('quality-checks', 'quality.check', Check);
