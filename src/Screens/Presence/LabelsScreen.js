import { byName } from '@tidyround/domain/text/sorting';
import { useState } from 'react';
import { useTranslation } from '../../Context/Language.js';
import { Button } from '../../Controls/Button.js';
import { Card } from '../../Controls/Card.js';
import { CheckRow } from '../../Controls/CheckRow.js';
import { Column, Divider } from '../../Controls/Layout.js';
import { Note } from '../../Controls/Note.js';
import { Screen } from '../../Controls/Screen/Screen.js';
import { toggled } from '../../Controls/Sheets/PickerSheet.js';
import { EmptyState } from '../../Controls/States.js';
import { useRecordSelector } from '../../Hooks/useRecords.js';
import { useSiteLabels } from './useSiteLabels.js';

const selectActiveSites = records =>
  byName(records.where('sites', { active: true }));

export const LabelsScreen = () => {
  const { t } = useTranslation();
  const sites = useRecordSelector(selectActiveSites);
  const { printLabels } = useSiteLabels();
  const [selectedIds, setSelectedIds] = useState([]);

  const selectedSites = sites.filter(({ id }) => selectedIds.includes(id));
  const isAllSelected = selectedSites.length === sites.length;
  const printSelection = () =>
    printLabels(
      selectedSites,
      isAllSelected
        ? undefined
        : { siteIds: selectedSites.map(({ id }) => id).join() },
    );

  if (sites.length === 0) {
    return (
      <Screen title={t('presence.labels.title')}>
        <EmptyState icon="qrcode" message={t('presence.labels.noSites')} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('presence.labels.title')}
      footer={
        selectedSites.length > 0 && (
          <Button
            fill
            icon="printer-outline"
            title={t('presence.labels.print', { count: selectedSites.length })}
            onPress={printSelection}
          />
        )
      }
    >
      <Note>{t('presence.labels.explanation')}</Note>
      <Card>
        <CheckRow
          title={t('presence.labels.allSites')}
          isChecked={isAllSelected}
          onPress={() =>
            setSelectedIds(isAllSelected ? [] : sites.map(({ id }) => id))
          }
        />
        <Divider />
        <Column>
          {sites.map(({ id, name, hasCode }) => (
            <CheckRow
              key={id}
              title={name}
              subtitle={!hasCode && t('presence.labels.noCodeYet')}
              isChecked={selectedIds.includes(id)}
              onPress={() => setSelectedIds(ids => toggled(ids, id))}
            />
          ))}
        </Column>
      </Card>
    </Screen>
  );
};
