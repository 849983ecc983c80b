import { isRework } from '@tidyround/domain/interventions/interventions';
import { memo } from 'react';
import { useTranslation } from '../../../Context/Language.js';
import { Row } from '../../../Controls/Row.js';
import { joinLabels } from '../../../Controls/Text.js';
import { useRecord } from '../../../Hooks/useRecords.js';
import { useOpen } from '../../../Navigation/useOpen.js';
import { useWhen } from '../../Interventions/useWhen.js';

export const DueWorkRow = memo(function DueWorkRow({ intervention }) {
  const { t } = useTranslation();
  const open = useOpen();
  const formatSchedule = useWhen();
  const { id, siteId } = intervention;
  return (
    <Row
      icon="lightning-bolt-outline"
      tone="warning"
      title={useRecord('sites', siteId)?.name}
      subtitle={joinLabels(
        t(isRework(intervention) ? 'quality.rework' : 'insights.extraWork'),
        formatSchedule(intervention),
      )}
      onPress={() => open('Intervention', { id })}
    />
  );
});
