import { signCheck } from '@tidyround/domain/quality/checks';
import { fitPath } from '@tidyround/domain/quality/signaturePath';
import {
  awaitsSignature,
  isEditedSinceSigning,
  isSigned,
} from '@tidyround/domain/quality/signedVersion';
import { capitalise } from '@tidyround/domain/translations/formats';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';
import { Section } from '../../../Controls/Card.js';
import { StatusChip } from '../../../Controls/Chips.js';
import { Note } from '../../../Controls/Note.js';
import { PhotoSection } from '../../../Controls/Photos/PhotoSection.js';
import { Row } from '../../../Controls/Row.js';
import { Sheet } from '../../../Controls/Sheets/Sheet.js';
import { Text } from '../../../Controls/Text.js';
import { useCan } from '../../../Hooks/useCommands.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { ItemResults } from '../Pages/ItemResults.js';
import { SignatureInk } from './SignatureInk.js';
import { SignatureSheet } from './SignatureSheet.js';
import { VersionRow } from './VersionRow.js';

const INK_BOX = { x: 4, y: 4, width: 292, height: 82 };
const INK_VIEW_BOX = '0 0 300 90';

const EditedNote = ({ version }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('signatures.signedVersion');
  const openButton = (
    <Button
      small
      kind="plain"
      tone="warning"
      title={title}
      onPress={() => setIsOpen(true)}
    />
  );
  return (
    <>
      <Note tone="warning" icon="pencil-outline" action={openButton}>
        {t('signatures.editedSince')}
      </Note>
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <VersionRow version={version} />
          {Boolean(version.comment) && (
            <Text selectable>{version.comment}</Text>
          )}
          <PhotoSection ids={version.photoIds} />
          <ItemResults items={version.items} />
        </Sheet>
      )}
    </>
  );
};

const Signature = ({ signature: { name, path, at } }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const fittedPath = useMemo(() => path && fitPath(path, INK_BOX), [path]);
  const status = path ? (
    <StatusChip icon="check" tone="good" label={t('signatures.signed')} />
  ) : (
    <StatusChip icon="close" tone="muted" label={t('signatures.declined')} />
  );
  return (
    <>
      {Boolean(path) && (
        <View aria-hidden style={{ height: 90 }}>
          <SignatureInk path={fittedPath} viewBox={INK_VIEW_BOX} />
        </View>
      )}
      <Row
        title={name}
        subtitle={capitalise(format.dayAndTime(at))}
        status={status}
      />
    </>
  );
};

/** A check's signature or its refusal, and the lead's button to ask for one. */
export const SignatureSection = ({ check }) => {
  const { t } = useTranslation();
  const [isSigning, setIsSigning] = useState(false);
  const { signature } = check;
  const canSign = useCan(signCheck, check) && awaitsSignature(check);
  if (!signature && !canSign) return null;

  return (
    <Section icon="draw-pen" title={t('fieldNames.signature')}>
      {isEditedSinceSigning(check) && (
        <EditedNote version={signature.version} />
      )}
      {signature && <Signature signature={signature} />}
      {canSign && (
        <Button
          small
          kind="outline"
          title={t(isSigned(check) ? 'signatures.askAgain' : 'signatures.ask')}
          onPress={() => setIsSigning(true)}
        />
      )}
      {isSigning && (
        <SignatureSheet check={check} onClose={() => setIsSigning(false)} />
      )}
    </Section>
  );
};
