import { useMemo } from 'react';
import { useTranslation } from '../../Context/Language.js';
import { useAll, useWhere } from '../../Hooks/useRecords.js';
import { useField } from './Field.js';
import { optionsOf } from './options.js';
import { PickerField } from './PickerField.js';

const addressOf = site => site.addressText;

/** The form's `siteId`. */
export const SiteField = props => {
  const { t } = useTranslation();
  const sites = useAll('sites');
  const chosen = useField('siteId').value;
  const options = useMemo(
    () => optionsOf(sites, { chosen, subtitleOf: addressOf }),
    [sites, chosen],
  );
  const none = props.isRequired
    ? []
    : [{ value: null, title: t('common.none') }];
  return (
    <PickerField
      name="siteId"
      icon="office-building-outline"
      label={t('fieldNames.siteId')}
      options={[...none, ...options]}
      {...props}
    />
  );
};

/** The form's `siteId` and `sectorId`. Choosing a site starts from its "Whole site". */
export const PlaceFields = () => {
  const { t } = useTranslation();
  const siteId = useField('siteId').value;
  const sector = useField('sectorId');
  const sectors = useWhere('sectors', { siteId });
  return (
    <>
      <SiteField isRequired onPicked={sector.onChange} />
      {Boolean(siteId) && (
        <PickerField
          name="sectorId"
          icon="floor-plan"
          label={t('fieldNames.sectorId')}
          options={optionsOf(sectors, { chosen: sector.value })}
          isRequired
        />
      )}
    </>
  );
};
