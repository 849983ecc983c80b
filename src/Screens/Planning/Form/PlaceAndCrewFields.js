import { useTranslation } from '../../../Context/Language.js';
import { Card } from '../../../Controls/Card.js';
import { useField } from '../../../Controls/Forms/Field.js';
import {
  RecordField,
  SheetField,
} from '../../../Controls/Forms/PickerField.js';
import { SiteField } from '../../../Controls/Forms/PlaceFields.js';
import { IconCircle } from '../../../Controls/Icon.js';
import { Column, Line } from '../../../Controls/Layout.js';
import { useRecordSelector, useWhere } from '../../../Hooks/useRecords.js';
import { selectUserNames } from '../../../Redux/selectUserNames.js';
import { AgentPickerSheet } from '../Controls/AgentPickerSheet.js';
import { useFormPlan } from './useFormPlan.js';

const FieldLine = ({ icon, children }) => (
  <Line gap={10}>
    <IconCircle icon={icon} size={28} />
    <Column fill>{children}</Column>
  </Line>
);

const CrewSheet = ({ edited, ...sheetProps }) => {
  const plan = useFormPlan(edited);
  return (
    <AgentPickerSheet plans={plan?.hasSlot ? [plan] : []} {...sheetProps} />
  );
};

/** The form's `siteId`, `sectorId` and `agentIds`, in one card. */
export const PlaceAndCrewFields = ({ edited }) => {
  const { t } = useTranslation();
  const siteId = useField('siteId').value;
  const sector = useField('sectorId');
  const sectors = useWhere('sectors', { siteId });
  const names = useRecordSelector(selectUserNames, useField('agentIds').value);
  return (
    <Card>
      <FieldLine icon="office-building-outline">
        <SiteField
          isRequired
          hidesLabel
          icon={null}
          placeholder={t('repeats.chooseSite')}
          onPicked={sector.onChange}
        />
      </FieldLine>
      {Boolean(siteId) && (
        <FieldLine icon="floor-plan">
          <RecordField
            hidesLabel
            name="sectorId"
            label={t('fieldNames.sectorId')}
            records={sectors}
          />
        </FieldLine>
      )}
      <FieldLine icon="account-multiple-outline">
        <SheetField
          hidesLabel
          name="agentIds"
          label={t('fieldNames.agentIds')}
          text={names}
          placeholder={t('repeats.nobodyYet')}
          renderSheet={sheetProps => (
            <CrewSheet edited={edited} {...sheetProps} />
          )}
        />
      </FieldLine>
    </Card>
  );
};
