import {
  createWorkContract,
  deleteWorkContract,
  editWorkContract,
} from '@tidyround/domain/contracts/workContracts';
import { mondayOf } from '@tidyround/domain/time/dates';
import { formatMinutes } from '@tidyround/domain/translations/formats';
import { useToday } from '../../Context/Clock.js';
import { useTranslation } from '../../Context/Language.js';
import { DateField } from '../../Controls/Forms/DateTimeField.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useWhere } from '../../Hooks/useRecords.js';
import { ContractsCard } from './Controls/ContractsCard.js';
import { HoursField } from './Controls/UnitFields.js';
import { HOURS, createConverters } from './units.js';

const COMMANDS = {
  create: createWorkContract,
  edit: editWorkContract,
  remove: deleteWorkContract,
};

const CONVERTERS = createConverters({ weeklyMin: HOURS });

export const WorkContractCard = ({ user }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const blank = { userId: user.id, from: mondayOf(useToday()), weeklyMin: '' };
  return (
    <ContractsCard
      icon="file-sign"
      title={t('sync.entities.work-contracts')}
      emptyText={t('contracts.noHours')}
      addTitle={t('contracts.addHours')}
      contracts={useWhere('work-contracts', { userId: user.id })}
      describe={({ weeklyMin, from }) => ({
        title: t('contracts.weeklyHours', {
          time: formatMinutes(weeklyMin, t),
        }),
        subtitle: t('planning.from', { day: format.date(from, 'full') }),
      })}
      commands={COMMANDS}
      formOptions={{ blank, ...CONVERTERS }}
    >
      <HoursField name="weeklyMin" />
      <DateField
        name="from"
        label={t('fieldNames.from')}
        hint={t('contracts.mondayHint')}
      />
    </ContractsCard>
  );
};
