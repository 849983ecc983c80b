import {
  createSiteContract,
  deleteSiteContract,
  editSiteContract,
} from '@tidyround/domain/contracts/siteContracts';
import { monthOf } from '@tidyround/domain/time/period';
import { formatMinutes } from '@tidyround/domain/translations/formats';
import { useToday } from '../../Context/Clock.js';
import { useTranslation } from '../../Context/Language.js';
import { DateField } from '../../Controls/Forms/DateTimeField.js';
import { joinLabels } from '../../Controls/Text.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useWhere } from '../../Hooks/useRecords.js';
import { ContractsCard } from './Controls/ContractsCard.js';
import { HoursField, MoneyField } from './Controls/UnitFields.js';
import { HOURS, MONEY, createConverters } from './units.js';
import { useMoney } from './useMoney.js';

const COMMANDS = {
  create: createSiteContract,
  edit: editSiteContract,
  remove: deleteSiteContract,
};

const CONVERTERS = createConverters({
  soldMinPerMonth: HOURS,
  monthlyPriceCents: MONEY,
  hourlyCostCents: MONEY,
});

/** For managers only: no other device holds a site's terms. */
export const SiteTermsCard = ({ site }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const formatMoney = useMoney();
  const blank = {
    siteId: site.id,
    from: monthOf(useToday()).from,
    until: null,
    soldMinPerMonth: '',
    monthlyPriceCents: '',
    hourlyCostCents: '',
  };

  const describeTerms = terms => ({
    title: t('contracts.soldFor', {
      time: formatMinutes(terms.soldMinPerMonth, t),
      price: formatMoney(terms.monthlyPriceCents),
    }),
    subtitle: joinLabels(
      t('contracts.costPerHour', { cost: formatMoney(terms.hourlyCostCents) }),
      t('planning.from', { day: format.date(terms.from, 'full') }),
      terms.until &&
        t('planning.until', { day: format.date(terms.until, 'full') }),
    ),
  });

  return (
    <ContractsCard
      icon="cash-multiple"
      title={t('sync.entities.site-contracts')}
      emptyText={t('contracts.noTerms')}
      addTitle={t('contracts.addTerms')}
      contracts={useWhere('site-contracts', { siteId: site.id })}
      describe={describeTerms}
      commands={COMMANDS}
      formOptions={{ blank, ...CONVERTERS }}
    >
      <HoursField name="soldMinPerMonth" />
      <MoneyField name="monthlyPriceCents" />
      <MoneyField name="hourlyCostCents" hint={t('contracts.costHint')} />
      <DateField name="from" label={t('fieldNames.from')} />
      <DateField
        name="until"
        label={t('fieldNames.until')}
        hint={t('contracts.untilHint')}
        isClearable
      />
    </ContractsCard>
  );
};
