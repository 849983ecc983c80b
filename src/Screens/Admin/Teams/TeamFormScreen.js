import { isLead } from '@tidyround/domain/people/roles';
import { createTeam, editTeam } from '@tidyround/domain/people/teams';
import { editUser } from '@tidyround/domain/people/users';
import { buildPatch } from '@tidyround/domain/records/mergeEdit';
import { useRef } from 'react';
import { useServices, useUserSession } from '../../../Context/Engine.js';
import { useTranslation } from '../../../Context/Language.js';
import { FormScreen } from '../../../Controls/Forms/FormScreen.js';
import { FormWarning } from '../../../Controls/Forms/FormWarnings.js';
import { RecordField } from '../../../Controls/Forms/PickerField.js';
import { withRecord } from '../../../Controls/Screen/withRecord.js';
import { toast } from '../../../Controls/Toasts.js';
import { useDraft } from '../../../Hooks/useDraft.js';
import { useForm } from '../../../Hooks/useForm.js';
import { useGoBack } from '../../../Hooks/useGoBack.js';
import { useLookup, useWhere } from '../../../Hooks/useRecords.js';
import { InUseField, NameField } from '../Controls/AdminForm.js';
import { DuplicateNameWarning } from '../Controls/DuplicateNameWarning.js';

// A team does not list its agents: each of them names it.
const buildSteps = ({ id, seen, isNew }, { agentIds, ...fields }) => {
  const move = teamId => userId => [editUser, { id: userId, teamId }];
  return [
    isNew
      ? [createTeam, { id, ...fields }]
      : [editTeam, { id, ...buildPatch(seen, fields) }],
    ...agentIds.filter(userId => !seen.agentIds.includes(userId)).map(move(id)),
    ...seen.agentIds
      .filter(userId => !agentIds.includes(userId))
      .map(move(null)),
  ];
};

const TeamForm = ({ record: team }) => {
  const { t } = useTranslation();
  const { submitAll } = useUserSession();
  const { newId } = useServices();
  const goBack = useGoBack();
  const getTeam = useLookup('teams');
  const users = useWhere('users', { active: true });
  const agents = users.filter(user => !isLead(user));

  const seen = {
    name: team?.name ?? '',
    supervisorId: team?.supervisorId ?? null,
    active: team?.active ?? true,
    agentIds: agents
      .filter(({ teamId }) => teamId === team?.id)
      .map(({ id }) => id),
  };
  const origin = useRef({ id: team?.id ?? newId(), seen, isNew: !team });
  const form = useForm({
    values: seen,
    save: async values => {
      await submitAll(buildSteps(origin.current, values), {
        draftName: draft.name,
      });
      draft.clear();
      toast(t('admin.saved'));
      goBack();
    },
  });
  const draft = useDraft(`teams/${team?.id ?? 'new'}`, form, origin);

  return (
    <FormScreen
      form={{ ...form, draft }}
      title={team?.name ?? t('admin.teams.new')}
      saveTitle={t('common.save')}
    >
      <NameField />
      <DuplicateNameWarning entity="teams" id={origin.current.id} />
      <RecordField
        name="supervisorId"
        icon="account-tie-outline"
        label={t('fieldNames.supervisorId')}
        hint={t('admin.teams.supervisorHint')}
        records={users.filter(isLead)}
        noneTitle={t('admin.teams.unled')}
      />
      <RecordField
        name="agentIds"
        icon="account-multiple-outline"
        label={t('fieldNames.agentIds')}
        hint={t('admin.teams.agentsHint')}
        records={agents}
        getSubtitle={({ teamId }) => getTeam(teamId)?.name}
      />
      {team && <InUseField />}
      {!form.watch('active') && form.watch('agentIds').length > 0 && (
        <FormWarning text={t('admin.teams.archivedWithAgents')} />
      )}
    </FormScreen>
  );
};

export const TeamFormScreen = withRecord('teams', 'admin.teams.one', TeamForm);
