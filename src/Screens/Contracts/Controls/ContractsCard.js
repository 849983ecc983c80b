import { newestFirst } from '@tidyround/domain/text/sorting';
import { useState } from 'react';
import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';
import { Section } from '../../../Controls/Card.js';
import { ShowMore } from '../../../Controls/Lists/ShowMore.js';
import { Row } from '../../../Controls/Row.js';
import { ConfirmSheet } from '../../../Controls/Sheets/ConfirmSheet.js';
import { FormSheet } from '../../../Controls/Sheets/FormSheet.js';
import { SyncMark } from '../../../Controls/Sync/SyncMark.js';
import { Text } from '../../../Controls/Text.js';
import { useCan, useRun } from '../../../Hooks/useCommands.js';
import { useRecordForm } from '../../../Hooks/useRecordForm.js';

const ContractSheet = ({
  title,
  record,
  commands,
  formOptions,
  onClose,
  children,
}) => {
  const { t } = useTranslation();
  const run = useRun();
  const [isDeleting, setIsDeleting] = useState(false);
  const form = useRecordForm({
    create: commands.create,
    edit: commands.edit,
    record,
    draftName: null,
    savedMessage: t('admin.saved'),
    onSaved: onClose,
    ...formOptions,
  });

  if (isDeleting) {
    return (
      <ConfirmSheet
        title={title}
        message={t('contracts.deleteHint')}
        confirmTitle={t('contracts.delete')}
        tone="bad"
        onConfirm={() =>
          run(commands.remove, { id: record.id }, t('sync.actions.deleted'))
        }
        onClose={onClose}
      />
    );
  }
  return (
    <FormSheet
      form={form}
      title={title}
      confirmTitle={t('common.save')}
      onClose={onClose}
    >
      {children}
      {record && (
        <Button
          small
          kind="plain"
          tone="bad"
          icon="delete-outline"
          title={t('contracts.delete')}
          onPress={() => setIsDeleting(true)}
        />
      )}
    </FormSheet>
  );
};

/**
 * Dated `contracts`, latest first, which a manager adds and edits in a sheet of
 * `children`. `describe(contract)` gives a Row's texts. `commands` are
 * `{ create, edit, remove }`, and `formOptions` go to `useRecordForm`.
 */
export const ContractsCard = ({
  icon,
  emptyText,
  addTitle,
  contracts,
  describe,
  ...sheetProps
}) => {
  const canEdit = useCan(sheetProps.commands.create);
  const [editing, setEditing] = useState(null);
  if (contracts.length === 0 && !canEdit) return null;

  return (
    <Section icon={icon} title={sheetProps.title}>
      {contracts.length === 0 && <Text tone="muted">{emptyText}</Text>}
      <ShowMore
        isDivided
        first={3}
        items={newestFirst(contracts, 'from')}
        renderItem={record => (
          <Row
            {...describe(record)}
            aside={<SyncMark id={record.id} />}
            onPress={canEdit ? () => setEditing({ record }) : undefined}
          />
        )}
      />
      {canEdit && (
        <Button
          small
          kind="outline"
          icon="plus"
          title={addTitle}
          onPress={() => setEditing({})}
        />
      )}
      {editing && (
        <ContractSheet
          record={editing.record}
          onClose={() => setEditing(null)}
          {...sheetProps}
        />
      )}
    </Section>
  );
};
