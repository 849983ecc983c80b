import { capitalise } from '@tidyround/domain/translations/formats';
import { useWatch } from 'react-hook-form';
import { useTranslation } from '../../../Context/Language.js';
import { Card } from '../../../Controls/Card.js';
import { useParentForm } from '../../../Controls/Forms/Field.js';
import { SiteField } from '../../../Controls/Forms/PlaceFields.js';
import { SwitchField } from '../../../Controls/Forms/SwitchField.js';
import { RecordName } from '../../../Controls/RecordName.js';
import { Row } from '../../../Controls/Row.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useRecordSelector } from '../../../Hooks/useRecords.js';
import { useRuleContext } from '../../../Hooks/useRuleContext.js';
import { selectCanCancelVisit, selectVisitWork } from '../selectors.js';
import { InterventionField } from './InterventionField.js';

const VisitFields = ({ visit, isNew }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const work = useRecordSelector(selectVisitWork, visit, format.timeZone);
  const isCancellable = useRecordSelector(
    selectCanCancelVisit,
    visit,
    useRuleContext(),
  );
  if (!work) return null;

  return (
    <Card>
      <Row
        icon="calendar-check-outline"
        title={<RecordName entity="sites" id={work.siteId} variant="title" />}
        subtitle={capitalise(format.dayAndTime(work.plannedStart))}
      />
      {isNew && isCancellable && (
        <SwitchField
          name="cancelsVisit"
          title={t('reportActions.cancelVisit')}
          subtitle={t('reportActions.cancelVisitHint')}
        />
      )}
    </Card>
  );
};

/** Where a report was made: on its visit, on an intervention, or else at a site. */
export const ReportPlaceFields = ({ isNew }) => {
  const { control } = useParentForm();
  const [interventionId, visit] = useWatch({
    control,
    name: ['interventionId', 'visit'],
  });
  if (visit) return <VisitFields visit={visit} isNew={isNew} />;
  return (
    <>
      <InterventionField />
      {!interventionId && <SiteField />}
    </>
  );
};
