import { findSupervisor } from '@tidyround/domain/people/roles';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../../Context/Language.js';
import { Card } from '../../../Controls/Card.js';
import { IconCircle } from '../../../Controls/Icon.js';
import { Column, Divider } from '../../../Controls/Layout.js';
import { PersonRow } from '../../../Controls/PersonRow.js';
import { Text } from '../../../Controls/Text.js';
import { useMe, useRecordSelector } from '../../../Hooks/useRecords.js';
import { CallButton } from '../../Planning/Controls/links.js';

export const NothingPlanned = () => {
  const { t } = useTranslation();
  const supervisor = useRecordSelector(findSupervisor, useMe());
  return (
    <Card isWidget>
      <Column gap={12} style={styles.message}>
        <IconCircle icon="calendar-blank-outline" size={64} />
        <Text variant="title" center>
          {t('home.nothingPlanned')}
        </Text>
      </Column>
      {supervisor?.active && (
        <>
          <Divider />
          <PersonRow
            userId={supervisor.id}
            subtitle={t('roles.supervisor')}
            action={<CallButton user={supervisor} />}
          />
        </>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  message: { alignItems: 'center', padding: 12 },
});
