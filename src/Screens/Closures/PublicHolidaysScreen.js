import { findHoliday } from '@tidyround/domain/planning/closedDays';
import { createHoliday } from '@tidyround/domain/planning/holidays';
import { capitalise } from '@tidyround/domain/translations/formats';
import { useState } from 'react';
import { useToday } from '../../Context/Clock.js';
import { useUserSession } from '../../Context/Engine.js';
import { useTranslation } from '../../Context/Language.js';
import { Button } from '../../Controls/Button.js';
import { Card } from '../../Controls/Card.js';
import { StatusChip } from '../../Controls/Chips.js';
import { Form, useField } from '../../Controls/Forms/Field.js';
import { PickerField } from '../../Controls/Forms/PickerField.js';
import { Note } from '../../Controls/Note.js';
import { Row } from '../../Controls/Row.js';
import { Screen } from '../../Controls/Screen/Screen.js';
import { LoadFailure, Loading } from '../../Controls/States.js';
import { Text } from '../../Controls/Text.js';
import { useApiQuery } from '../../Hooks/useApiQuery.js';
import { useAttempt } from '../../Hooks/useFailure.js';
import { useForm } from '../../Hooks/useForm.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useGoBack } from '../../Hooks/useGoBack.js';
import { useRecordSelector } from '../../Hooks/useRecords.js';

/** The query, with the `places` of its last response, which fill the pickers while the next one loads. */
const usePublicHolidays = ({ year, country, region }) => {
  const [places, setPlaces] = useState();
  const query = useApiQuery({
    path: '/public-holidays',
    params: { year, country, region },
  });
  if (query.data && query.data !== places) setPlaces(query.data);
  return { ...query, places };
};

const selectNewHolidays = (records, holidays = []) =>
  holidays.filter(({ date }) => !findHoliday(records, date));

const toOption = ({ code, name }) => ({ value: code, title: name });

const PlaceAndYearFields = ({ places: { countries, regions }, years }) => {
  const { t } = useTranslation();
  const region = useField('region');
  return (
    <Card>
      <PickerField
        name="country"
        label={t('holidays.country')}
        options={countries.map(toOption)}
        onPicked={() => region.onChange(null)}
      />
      {regions.length > 0 && (
        <PickerField
          name="region"
          label={t('holidays.region')}
          options={[
            { value: null, title: t('holidays.wholeCountry') },
            ...regions.map(toOption),
          ]}
        />
      )}
      <PickerField
        name="year"
        label={t('holidays.year')}
        options={years.map(year => ({ value: year, title: String(year) }))}
      />
    </Card>
  );
};

const HolidayPreview = ({ query: { data, error, reload }, newHolidays }) => {
  const { t } = useTranslation();
  const format = useFormat();
  if (error) return <LoadFailure error={error} onRetry={reload} />;
  if (!data) return <Loading />;
  if (data.items.length === 0) return <Note>{t('holidays.fillHint')}</Note>;
  return (
    <Card>
      {data.items.map(holiday => (
        <Row
          key={holiday.date}
          title={holiday.name}
          subtitle={capitalise(format.date(holiday.date, 'weekday'))}
          status={
            !newHolidays.includes(holiday) && (
              <StatusChip
                icon="check"
                tone="good"
                label={t('holidays.listed')}
              />
            )
          }
        />
      ))}
    </Card>
  );
};

/** Adds a year of a country's public holidays to the organisation's list. */
export const PublicHolidaysScreen = () => {
  const { t } = useTranslation();
  const { submitAll } = useUserSession();
  const attempt = useAttempt();
  const goBack = useGoBack();
  const year = Number(useToday().slice(0, 4));
  const form = useForm({ values: { year, country: null, region: null } });
  const query = usePublicHolidays(form.watch());
  const newHolidays = useRecordSelector(selectNewHolidays, query.data?.items);
  const count = newHolidays.length;

  const addHolidays = async () => {
    const steps = newHolidays.map(holiday => [createHoliday, holiday]);
    if (await attempt(() => submitAll(steps), t('admin.saved'))) goBack();
  };

  return (
    <Screen
      title={t('holidays.fill')}
      footer={
        count > 0 && (
          <Button
            fill
            title={t('holidays.addCount', { count })}
            onPress={addHolidays}
          />
        )
      }
    >
      {query.places && (
        <Form form={form}>
          <PlaceAndYearFields
            places={query.places}
            years={[year - 1, year, year + 1]}
          />
        </Form>
      )}
      <HolidayPreview query={query} newHolidays={newHolidays} />
      <Text variant="secondary" center>
        {t('holidays.credit')}
      </Text>
    </Screen>
  );
};
