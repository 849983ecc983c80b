import { useTranslation } from '../../Context/Language.js';
import { useAll, useWhere } from '../../Hooks/useRecords.js';
import { useField } from './Field.js';
import { RecordField } from './PickerField.js';

/** The form's `siteId`. */
export const SiteField = props => {
  const { t } = useTranslation();
  return (
    <RecordField
      name="siteId"
      icon="office-building-outline"
      label={t('fieldNames.siteId')}
      records={useAll('sites')}
      noneTitle={!props.isRequired && t('common.none')}
      getSubtitle={site => site.addressText}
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
        <RecordField
          name="sectorId"
          icon="floor-plan"
          label={t('fieldNames.sectorId')}
          records={sectors}
          isRequired
        />
      )}
    </>
  );
};
