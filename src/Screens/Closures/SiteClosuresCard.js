import { useNavigation } from '@react-navigation/native';
import { createClosure } from '@tidyround/domain/planning/closures';
import { sortBy } from '@tidyround/domain/text/sorting';
import { useToday } from '../../Context/Clock.js';
import { useTranslation } from '../../Context/Language.js';
import { Button } from '../../Controls/Button.js';
import { Section } from '../../Controls/Card.js';
import { ShowMore } from '../../Controls/Lists/ShowMore.js';
import { Note } from '../../Controls/Note.js';
import { SwitchRow } from '../../Controls/SwitchRow.js';
import { Text } from '../../Controls/Text.js';
import { useCan } from '../../Hooks/useCommands.js';
import { useRecordSelector } from '../../Hooks/useRecords.js';
import { ClosureRow } from './ClosureRow.js';
import { useHolidaySwitch } from './useHolidaySwitch.js';

const selectComingClosures = (records, siteId, today) =>
  sortBy(
    records
      .all('closures')
      .filter(
        ({ siteIds, lastDay }) => lastDay >= today && siteIds.includes(siteId),
      ),
    ({ firstDay }) => firstDay,
  );

const selectHasComingHoliday = (records, today) =>
  records.all('holidays').some(({ date }) => date >= today);

const ManagerControls = ({ site }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const setClosedOnHolidays = useHolidaySwitch();
  const hasComingHoliday = useRecordSelector(
    selectHasComingHoliday,
    useToday(),
  );
  return (
    <>
      <SwitchRow
        title={t('fieldNames.closedOnHolidays')}
        value={site.closedOnHolidays}
        onChange={value => setClosedOnHolidays(site, value)}
      />
      {site.closedOnHolidays && !hasComingHoliday && (
        <Note
          tone="warning"
          action={
            <Button
              small
              kind="plain"
              title={t('holidays.add')}
              onPress={() => navigate('PublicHolidays')}
            />
          }
        >
          {t('holidays.none')}
        </Note>
      )}
      <Button
        small
        kind="outline"
        icon="plus"
        title={t('closures.new')}
        onPress={() => navigate('ClosureForm', { siteId: site.id })}
      />
    </>
  );
};

export const SiteClosuresCard = ({ site }) => {
  const { t } = useTranslation();
  const closures = useRecordSelector(selectComingClosures, site.id, useToday());
  const canEdit = useCan(createClosure) && site.active;
  return (
    <Section icon="lock-outline" title={t('admin.closures.title')}>
      <ShowMore
        isDivided
        first={3}
        items={closures}
        renderItem={closure => <ClosureRow closure={closure} />}
      />
      {closures.length === 0 && <Text tone="muted">{t('closures.none')}</Text>}
      {canEdit ? (
        <ManagerControls site={site} />
      ) : (
        site.closedOnHolidays && <Text>{t('fieldNames.closedOnHolidays')}</Text>
      )}
    </Section>
  );
};
