import { editUser, isLastManager } from '@tidyround/domain/people/users';
import { buildPatch } from '@tidyround/domain/records/mergeEdit';
import { Fragment, useState } from 'react';
import { useTranslation } from '../../../Context/Language.js';
import { Card } from '../../../Controls/Card.js';
import { Divider } from '../../../Controls/Layout.js';
import { Note } from '../../../Controls/Note.js';
import { Row } from '../../../Controls/Row.js';
import { ConfirmSheet } from '../../../Controls/Sheets/ConfirmSheet.js';
import { useRun } from '../../../Hooks/useCommands.js';
import { useMe, useRecordSelector } from '../../../Hooks/useRecords.js';
import { EraseSheet } from '../Erasure/EraseSheet.js';
import { ResetSheet } from './ResetSheet.js';

export const AccountActions = ({ user }) => {
  const { t } = useTranslation();
  const run = useRun();
  const isMe = useMe().id === user.id;
  const mustStay = useRecordSelector(isLastManager, user);
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  if (mustStay) return <Note>{t('admin.people.lastManager')}</Note>;

  const setActive = active =>
    run(
      editUser,
      { id: user.id, ...buildPatch(user, { active }) },
      t('admin.saved'),
    );

  const actions = [
    // Managers change their own password in Settings, which keeps them signed in.
    user.active && !isMe && { name: 'reset', icon: 'lock-reset' },
    user.active
      ? { name: 'disable', icon: 'account-off-outline', tone: 'warning' }
      : {
          name: 'enable',
          icon: 'account-check-outline',
          tone: 'good',
          onPress: () => setActive(true),
        },
    { name: 'erase', icon: 'account-remove-outline', tone: 'bad' },
  ].filter(Boolean);

  return (
    <Card>
      {actions.map(({ name, ...row }, index) => (
        <Fragment key={name}>
          {index > 0 && <Divider />}
          <Row
            title={t(`admin.actions.${name}.title`)}
            subtitle={t(`admin.actions.${name}.hint`)}
            onPress={() => setSheet(name)}
            {...row}
          />
        </Fragment>
      ))}
      {sheet === 'reset' && <ResetSheet users={[user]} onClose={close} />}
      {sheet === 'erase' && <EraseSheet user={user} onClose={close} />}
      {sheet === 'disable' && (
        <ConfirmSheet
          title={t('admin.people.disableTitle', { name: user.displayName })}
          message={t('admin.people.disableWarning')}
          confirmTitle={t('admin.actions.disable.title')}
          tone="bad"
          onConfirm={() => setActive(false)}
          onClose={close}
        />
      )}
    </Card>
  );
};
