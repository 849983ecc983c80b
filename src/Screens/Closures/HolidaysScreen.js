import {
  createHoliday,
  deleteHoliday,
  editHoliday,
} from '@tidyround/domain/planning/holidays';
import { capitalise } from '@tidyround/domain/translations/formats';
import { useState } from 'react';
import { useToday } from '../../Context/Clock.js';
import { useTranslation } from '../../Context/Language.js';
import { Card } from '../../Controls/Card.js';
import { DateField } from '../../Controls/Forms/DateTimeField.js';
import { optionsOf } from '../../Controls/Forms/options.js';
import { TextField } from '../../Controls/Forms/TextField.js';
import { Divider } from '../../Controls/Layout.js';
import { List } from '../../Controls/Lists/List.js';
import { ListScreen } from '../../Controls/Lists/ListScreen.js';
import { Row } from '../../Controls/Row.js';
import { FormSheet } from '../../Controls/Sheets/FormSheet.js';
import { PickerSheet } from '../../Controls/Sheets/PickerSheet.js';
import { EmptyState } from '../../Controls/States.js';
import { SyncMark } from '../../Controls/Sync/SyncMark.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useRecordForm } from '../../Hooks/useRecordForm.js';
import { useAll, useWhere } from '../../Hooks/useRecords.js';
import { DeleteButton } from './DeleteButton.js';
import { listComingFirst } from './listComingFirst.js';
import { useHolidaySwitch } from './useHolidaySwitch.js';

const HolidaySheet = ({ holiday, onClose }) => {
  const { t } = useTranslation();
  const form = useRecordForm({
    create: createHoliday,
    edit: editHoliday,
    record: holiday,
    blank: { date: null, name: '' },
    draftName: null,
    savedMessage: t('admin.saved'),
    onSaved: onClose,
  });
  return (
    <FormSheet
      form={form}
      title={t(holiday ? 'sync.entities.holidays' : 'holidays.new')}
      confirmTitle={t('common.save')}
      onClose={onClose}
    >
      <DateField name="date" label={t('fieldNames.date')} />
      <TextField name="name" label={t('fieldNames.name')} />
    </FormSheet>
  );
};

const ClosingSitesRow = () => {
  const { t } = useTranslation();
  const sites = useWhere('sites', { active: true });
  const setClosedOnHolidays = useHolidaySwitch();
  const [isPicking, setIsPicking] = useState(false);
  const closingIds = sites
    .filter(site => site.closedOnHolidays)
    .map(({ id }) => id);

  const saveToggledSite = siteIds => {
    const site = sites.find(
      ({ id, closedOnHolidays }) => siteIds.includes(id) !== closedOnHolidays,
    );
    return setClosedOnHolidays(site, !site.closedOnHolidays);
  };
  return (
    <>
      <Row
        icon="lock-outline"
        title={t('holidays.closingSites')}
        subtitle={t('holidays.closingCount', {
          closing: closingIds.length,
          total: sites.length,
        })}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <PickerSheet
          title={t('holidays.closingSites')}
          options={optionsOf(sites)}
          value={closingIds}
          onChange={saveToggledSite}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
};

export const HolidaysScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const holidays = useAll('holidays');
  const items = listComingFirst(holidays, ({ date }) => date, {
    today: useToday(),
    t,
  });
  const [sheetProps, setSheetProps] = useState(null);

  const header = (
    <Card>
      <Row
        icon="earth"
        title={t('holidays.fill')}
        subtitle={t('holidays.fillHint')}
        onPress={() => navigation.navigate('PublicHolidays')}
      />
      <Divider />
      <ClosingSitesRow />
    </Card>
  );
  const renderCard = holiday => (
    <Card>
      <Row
        icon="calendar-star"
        title={holiday.name}
        subtitle={capitalise(format.date(holiday.date, 'weekday'))}
        aside={<SyncMark id={holiday.id} />}
        onPress={() => setSheetProps({ holiday })}
        action={
          <DeleteButton
            key={holiday.id}
            command={deleteHoliday}
            record={holiday}
            name={holiday.name}
            question={t('holidays.deleteQuestion')}
            message={t('holidays.deleteHint')}
            doneMessage={t('closures.deleted')}
          />
        }
      />
    </Card>
  );

  return (
    <ListScreen
      title={t('admin.holidays.title')}
      create={{
        title: t('sync.entities.holidays'),
        label: t('holidays.new'),
        onPress: () => setSheetProps({}),
      }}
    >
      <List
        header={header}
        items={items}
        renderCard={renderCard}
        empty={<EmptyState icon="calendar-star" message={t('holidays.none')} />}
      />
      {sheetProps && (
        <HolidaySheet {...sheetProps} onClose={() => setSheetProps(null)} />
      )}
    </ListScreen>
  );
};
