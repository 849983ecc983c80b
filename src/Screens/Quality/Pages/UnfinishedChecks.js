import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '../../../Context/Language.js';
import {
  DraftCard,
  useStoredDrafts,
} from '../../../Controls/Forms/DraftCard.js';
import { joinLabels } from '../../../Controls/Text.js';
import { useRecord, useRecordSelector } from '../../../Hooks/useRecords.js';
import { selectCheckNames } from '../selectors.js';

const UnfinishedCheck = ({ name, values }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { site, sector, agent } = useRecordSelector(selectCheckNames, values);
  // An edit's draft is named after its check, which may have left this device since.
  const edited = useRecord('quality-checks', name);
  if (!edited && !name.startsWith('new')) return null;

  const params = edited ? { id: edited.id } : { draft: name };
  return (
    <DraftCard
      title={t('quality.unfinished')}
      subtitle={joinLabels(site, sector, agent)}
      onPress={() => navigation.navigate('CheckForm', params)}
    />
  );
};

/** One card per stored draft of a quality check. */
export const UnfinishedChecks = () =>
  useStoredDrafts('quality-checks').map(draft => (
    <UnfinishedCheck key={draft.name} {...draft} />
  ));
