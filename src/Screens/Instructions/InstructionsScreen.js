import { useTranslation } from '../../Context/Language.js';
import { Screen } from '../../Controls/Screen/Screen.js';
import { withRecord } from '../../Controls/Screen/withRecord.js';
import { useRecord } from '../../Hooks/useRecords.js';
import { InstructionsCard } from './InstructionsCard.js';

const Instructions = ({ record }) => {
  const { t } = useTranslation();
  const site = useRecord('sites', record.siteId);
  return (
    <Screen title={site?.name ?? t('planning.instructions')}>
      <InstructionsCard instructions={record} showsEmpty />
    </Screen>
  );
};

export const InstructionsScreen = withRecord(
  'site-instructions',
  'planning.instructions',
  Instructions,
);
