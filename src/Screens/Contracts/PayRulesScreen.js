import {
  DEFAULT_SETTINGS,
  editOrganization,
} from '@tidyround/domain/people/organizations';
import { useTranslation } from '../../Context/Language.js';
import { Section } from '../../Controls/Card.js';
import { TimeField } from '../../Controls/Forms/DateTimeField.js';
import { TextField } from '../../Controls/Forms/TextField.js';
import { Line } from '../../Controls/Layout.js';
import { Note } from '../../Controls/Note.js';
import { Screen } from '../../Controls/Screen/Screen.js';
import { Loading } from '../../Controls/States.js';
import { useMe, useRecord } from '../../Hooks/useRecords.js';
import { AdminForm } from '../Admin/Controls/AdminForm.js';
import { HoursField } from './Controls/UnitFields.js';
import { HOURS, MINUTES, createConverters } from './units.js';

const CONVERTERS = createConverters({
  fullTimeWeeklyMin: HOURS,
  travelGapMin: MINUTES,
});

const ALIGN_TOP = { alignItems: 'flex-start' };

export const PayRulesScreen = () => {
  const { t } = useTranslation();
  const organization = useRecord('organizations', useMe().orgId);
  const title = t('contracts.rules');
  if (!organization)
    return (
      <Screen title={title}>
        <Loading />
      </Screen>
    );

  return (
    <AdminForm
      title={title}
      edit={editOrganization}
      record={organization}
      blank={DEFAULT_SETTINGS}
      {...CONVERTERS}
    >
      <Note>{t('contracts.rulesHint')}</Note>
      <Section icon="weather-night" title={t('payroll.categories.nightMin')}>
        <Line style={ALIGN_TOP}>
          <TimeField
            fill
            name="nightStart"
            label={t('fieldNames.nightStart')}
          />
          <TimeField fill name="nightEnd" label={t('fieldNames.nightEnd')} />
        </Line>
      </Section>
      <HoursField
        name="fullTimeWeeklyMin"
        icon="calendar-week"
        hint={t('contracts.fullTimeHint')}
      />
      <TextField
        name="travelGapMin"
        icon="walk"
        label={t('fieldNames.travelGapMin')}
        hint={t('contracts.travelHint')}
        inputMode="numeric"
      />
      <TextField
        name="currency"
        icon="cash-multiple"
        label={t('fieldNames.currency')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </AdminForm>
  );
};
