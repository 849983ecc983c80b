import { leads } from '@tidyround/domain/people/roles';
import {
  COMMENT_LENGTH,
  createCheck,
  editCheck,
} from '@tidyround/domain/quality/checks';
import { checklistFor } from '@tidyround/domain/quality/templates';
import { useState } from 'react';
import { useStore } from 'react-redux';
import { useToday } from '../../Context/Clock.js';
import { useTranslation } from '../../Context/Language.js';
import { FormScreen } from '../../Controls/Forms/FormScreen.js';
import { TextField } from '../../Controls/Forms/TextField.js';
import { PhotoField } from '../../Controls/Photos/PhotoField.js';
import { withRecord } from '../../Controls/Screen/withRecord.js';
import { useRecordForm } from '../../Hooks/useRecordForm.js';
import { selectMe, selectRecords } from '../../Redux/selectors.js';
import { ItemsField, unrated } from './Controls/ItemsField.js';
import { LiveScore } from './Controls/LiveScore.js';
import { SubjectFields } from './Controls/SubjectFields.js';

// A re-check starts from the place, the agent and the items of the check that it repeats.
const newCheck = (state, params, today) => {
  const records = selectRecords(state);
  const me = selectMe(state);
  const earlier = records.get('quality-checks', params.recheckOf);
  const { siteId = null, sectorId = siteId, agentId } = earlier ?? params;
  const labels =
    earlier?.items.map(({ label }) => label) ??
    checklistFor(records.all('checklist-templates'), siteId, me.locale);
  return {
    siteId,
    sectorId,
    agentId: agentId && leads(records, me, agentId) ? agentId : null,
    date: today,
    items: labels.map(unrated),
    comment: '',
    photoIds: [],
    recheckOf: earlier?.id ?? null,
  };
};

const CheckForm = ({ record, route: { params = {} }, navigation }) => {
  const { t } = useTranslation();
  const store = useStore();
  const today = useToday();
  const [blank] = useState(() => newCheck(store.getState(), params, today));

  // One draft per initial sector, agent and re-check, so that several can coexist.
  const draftNameParts = [
    'new',
    blank.sectorId,
    blank.agentId,
    blank.recheckOf,
  ];
  const form = useRecordForm({
    create: createCheck,
    edit: editCheck,
    record,
    blank,
    draftName:
      record?.id ?? params.draft ?? draftNameParts.filter(Boolean).join('_'),
    savedMessage: t('quality.saved'),
    onSaved: record ? undefined : id => navigation.replace('Check', { id }),
  });

  return (
    <FormScreen
      form={form}
      title={t(record ? 'quality.edit' : 'quality.new')}
      saveTitle={t('quality.save')}
      footerStart={<LiveScore />}
    >
      <SubjectFields startsFolded={Boolean(blank.siteId && blank.agentId)} />
      <ItemsField isNewCheck={!record} />
      <TextField
        name="comment"
        icon="text"
        label={t('quality.comment')}
        placeholder={t('quality.commentHint')}
        limit={COMMENT_LENGTH}
        multiline
      />
      <PhotoField />
    </FormScreen>
  );
};

export const CheckFormScreen = withRecord(
  'quality-checks',
  'quality.edit',
  CheckForm,
);
