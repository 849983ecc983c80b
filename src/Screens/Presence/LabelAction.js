import { useNavigation } from '@react-navigation/native';
import { isManager } from '@tidyround/domain/people/roles';
import { useState } from 'react';
import { useTranslation } from '../../Context/Language.js';
import { Button } from '../../Controls/Button.js';
import { Column } from '../../Controls/Layout.js';
import { Note } from '../../Controls/Note.js';
import { PageAction } from '../../Controls/RecordPage/PageAction.js';
import { Sheet } from '../../Controls/Sheets/Sheet.js';
import { Text } from '../../Controls/Text.js';
import { useMe } from '../../Hooks/useRecords.js';
import { useSiteLabels } from './useSiteLabels.js';

const LabelSheet = ({ site, onClose }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { replaceCodes, printLabels } = useSiteLabels();
  const [isReplacing, setIsReplacing] = useState(false);

  const printLabel = async () => {
    if (await printLabels([site], { siteIds: site.id })) onClose();
  };
  const replaceAndPrint = async () => {
    if (!(await replaceCodes([site]))) return;
    setIsReplacing(false);
    await printLabel();
  };
  const openAllLabels = () => {
    onClose();
    navigation.navigate('SiteLabels');
  };

  const buttons = isReplacing ? (
    <>
      <Button
        tone="bad"
        icon="refresh"
        title={t('presence.labels.replaceAndPrint')}
        onPress={replaceAndPrint}
      />
      <Button
        kind="plain"
        title={t('common.back')}
        onPress={() => setIsReplacing(false)}
      />
    </>
  ) : (
    <>
      <Button
        icon="printer-outline"
        title={t('presence.labels.print', { count: 1 })}
        onPress={printLabel}
      />
      <Button
        kind="outline"
        title={t('presence.labels.several')}
        onPress={openAllLabels}
      />
      {site.hasCode && (
        <Button
          kind="plain"
          title={t('presence.labels.replace')}
          onPress={() => setIsReplacing(true)}
        />
      )}
    </>
  );
  return (
    <Sheet
      title={t('presence.labels.action')}
      footer={
        <Column fill gap={8}>
          {buttons}
        </Column>
      }
      onClose={onClose}
    >
      {isReplacing ? (
        <Note tone="warning">{t('presence.labels.replaceWarning')}</Note>
      ) : (
        <Text>{t('presence.labels.explanation')}</Text>
      )}
    </Sheet>
  );
};

export const LabelAction = ({ site }) => {
  const { t } = useTranslation();
  const me = useMe();
  const [isOpen, setIsOpen] = useState(false);
  if (!isManager(me) || !site.active) return null;
  return (
    <>
      <PageAction
        icon="qrcode"
        title={t('presence.labels.action')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <LabelSheet site={site} onClose={() => setIsOpen(false)} />}
    </>
  );
};
