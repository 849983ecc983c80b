import { useState } from 'react';
import { useTranslation } from '../../../Context/Language.js';
import { IconButton } from '../../../Controls/Button.js';
import { Card } from '../../../Controls/Card.js';
import { AgentField } from '../../../Controls/Forms/AgentField.js';
import { DateField } from '../../../Controls/Forms/DateTimeField.js';
import { useField } from '../../../Controls/Forms/Field.js';
import { PlaceFields } from '../../../Controls/Forms/PlaceFields.js';
import { Column } from '../../../Controls/Layout.js';
import { Row } from '../../../Controls/Row.js';
import { joinLabels } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useRecordSelector } from '../../../Hooks/useRecords.js';
import { selectCheckNames } from '../selectors.js';

/** Where, who and when. Already filled in, they fold into one line. */
export const SubjectFields = ({ startsFolded }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [isFolded, setIsFolded] = useState(startsFolded);
  const site = useField('siteId');
  const sector = useField('sectorId');
  const agent = useField('agentId');
  const date = useField('date');
  const names = useRecordSelector(selectCheckNames, {
    siteId: site.value,
    sectorId: sector.value,
    agentId: agent.value,
  });

  const needsInput = [site, sector, agent, date].some(
    ({ value, code }) => !value || code,
  );
  if (isFolded && needsInput) setIsFolded(false);

  return (
    <>
      {isFolded && !needsInput && (
        <Card>
          <Row
            icon="office-building-outline"
            title={joinLabels(names.site, names.sector)}
            subtitle={joinLabels(names.agent, format.date(date.value, 'day'))}
            action={
              <IconButton
                icon="pencil-outline"
                label={t('quality.changeSubject')}
                onPress={() => setIsFolded(false)}
                style={{ marginEnd: -10 }}
              />
            }
          />
        </Card>
      )}
      {/* Only hidden, so that an error still finds its field. */}
      <Column gap={10} style={isFolded && { display: 'none' }}>
        <PlaceFields />
        <AgentField />
        <DateField
          name="date"
          icon="calendar-outline"
          label={t('fieldNames.date')}
          isRequired
        />
      </Column>
    </>
  );
};
