import { APPOINTMENT_TYPES } from '@tidyround/domain/appointments/scheduling';
import { isLead } from '@tidyround/domain/people/roles';
import { capitalise } from '@tidyround/domain/translations/formats';
import { useTranslation } from '../../../Context/Language.js';
import { Chip } from '../../../Controls/Chips.js';
import {
  FilterChip,
  RecordFilter,
  bindFilter,
} from '../../../Controls/Lists/FilterChip.js';
import { joinLabels } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useLedPeople } from '../../../Hooks/useLedPeople.js';
import { useMe } from '../../../Hooks/useRecords.js';
import { FOLLOW_UP } from '../selectors.js';
import { STATE_LOOKS } from './StateChips.js';

const STATES = [...Object.keys(STATE_LOOKS), FOLLOW_UP];

export const AppointmentFilters = ({ filters, onChange }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const people = useLedPeople();
  const day = filters.date && capitalise(format.day(filters.date));
  const buildOptions = (section, values) =>
    values.map(value => ({
      value,
      title: t(`appointments.${section}.${value}`),
    }));

  return (
    <>
      {day && (
        <Chip
          isSelected
          icon="close"
          title={day}
          label={joinLabels(t('common.clear'), day)}
          onPress={() => onChange({ date: undefined })}
        />
      )}
      {isLead(useMe()) && (
        <RecordFilter
          title={t('fieldNames.agentId')}
          records={people}
          {...bindFilter('agentId', filters, onChange)}
        />
      )}
      <FilterChip
        title={t('fieldNames.type')}
        options={buildOptions('types', APPOINTMENT_TYPES)}
        {...bindFilter('type', filters, onChange)}
      />
      <FilterChip
        title={t('fieldNames.status')}
        options={buildOptions('states', STATES)}
        {...bindFilter('state', filters, onChange)}
      />
    </>
  );
};
