import { useNavigation, useRoute } from '@react-navigation/native';
import { isImportKind } from '@tidyround/domain/imports/kinds';
import { isManager } from '@tidyround/domain/people/roles';
import { matcherFor } from '@tidyround/domain/text/search';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTranslation } from '../../../Context/Language.js';
import { Avatar } from '../../../Controls/Avatar.js';
import { Button } from '../../../Controls/Button.js';
import { Card } from '../../../Controls/Card.js';
import { Chip, StatusChip } from '../../../Controls/Chips.js';
import { IconCircle } from '../../../Controls/Icon.js';
import { Column } from '../../../Controls/Layout.js';
import { ListScreen } from '../../../Controls/Lists/ListScreen.js';
import { Row } from '../../../Controls/Row.js';
import { SyncMark, useSyncState } from '../../../Controls/Sync/SyncMark.js';
import { joinLabels } from '../../../Controls/Text.js';
import { useMe } from '../../../Hooks/useRecords.js';
import { SUBJECTS } from '../subjects.js';

// A narrower window shows only the first `COMPACT_CELL_COUNT` cells of a row.
const MIN_FULL_TABLE_WIDTH = 1280;
const COMPACT_CELL_COUNT = 3;

const Marks = ({ row: { id, status } }) => (
  <Column gap={4} style={{ flexShrink: 1, alignItems: 'flex-start' }}>
    {status && <StatusChip {...status} />}
    <SyncMark id={id} />
  </Column>
);

const AdminItem = ({ row, picture, onPress }) => {
  const hasMarks = useSyncState(row.id) !== 'synced' || Boolean(row.status);
  return (
    <Card>
      <Row
        leading={picture}
        title={row.title}
        subtitle={row.subtitle ?? joinLabels(...row.cells)}
        status={hasMarks && <Marks row={row} />}
        onPress={onPress}
      />
    </Card>
  );
};

/**
 * One subject's list. A row is `{ id, title, cells }`, with a cell under each of
 * `headings`, and may have a `subtitle`, a `status` chip, an `icon` or `isPerson`, and the
 * names of the `views` that show it. The route's `view` picks one.
 * `onOpen` and `onCreate` lead to the subject's form; a null `onCreate` hides its button.
 */
export const AdminList = ({
  subject,
  rows,
  headings,
  views = [],
  chips,
  onOpen,
  onCreate,
  ...list
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { view = views[0] } = useRoute().params ?? {};
  const [query, setQuery] = useState('');
  const matches = matcherFor(query);
  const isCompact = useWindowDimensions().width < MIN_FULL_TABLE_WIDTH;
  const visibleHeadings = isCompact
    ? headings.slice(0, COMPACT_CELL_COUNT)
    : headings;
  const canEdit = isManager(useMe());
  const { icon, form } = SUBJECTS[subject];

  const rowsIn = name =>
    name ? rows.filter(row => row.views.includes(name)) : rows;
  const open = onOpen ?? (({ id }) => navigation.navigate(form, { id }));
  const pictureOf = row =>
    row.isPerson ? (
      <Avatar name={row.title} size={38} />
    ) : (
      <IconCircle icon={row.icon ?? icon} />
    );

  const toolbar = (
    <>
      {views.map(name => (
        <Chip
          key={name}
          title={t(`admin.views.${name}`)}
          count={rowsIn(name).length}
          isSelected={name === view}
          onPress={() => navigation.setParams({ view: name })}
        />
      ))}
      {chips}
      {canEdit && isImportKind(subject) && (
        <Button
          small
          kind="plain"
          icon="file-upload-outline"
          title={t('imports.import')}
          onPress={() => navigation.navigate('Import', { kind: subject })}
        />
      )}
    </>
  );

  return (
    <ListScreen
      title={t(`admin.${subject}.title`)}
      search={{ value: query, onChange: setQuery }}
      chips={views.length > 0 && toolbar}
      create={
        canEdit &&
        onCreate !== null && {
          title: t(`admin.${subject}.one`),
          label: t(`admin.${subject}.new`),
          onPress: onCreate ?? (() => navigation.navigate(form)),
        }
      }
      items={rowsIn(view).filter(row => matches(row.title, ...row.cells))}
      isFiltered={view !== views[0]}
      renderCard={row => (
        <AdminItem
          row={row}
          picture={pictureOf(row)}
          onPress={() => open(row)}
        />
      )}
      columns={[
        { width: 54, render: pictureOf },
        {
          title: t('fieldNames.name'),
          flex: 1.5,
          isMain: true,
          render: row => row.title,
        },
        ...visibleHeadings.map((title, index) => ({
          title,
          render: row => row.cells[index] || '–',
        })),
        { width: 160, render: row => <Marks row={row} /> },
      ]}
      onOpen={open}
      empty={{
        icon,
        message: t(`admin.${subject}.none`),
        hint:
          canEdit &&
          t(
            isImportKind(subject)
              ? 'admin.addOrImport'
              : `admin.${subject}.summary`,
          ),
      }}
      {...list}
    />
  );
};

export const ARCHIVE_VIEWS = ['active', 'archived'];

/** The row of a record that is archived, never deleted. */
export const archivableRow = ({ id, name, active }, cells) => ({
  id,
  title: name,
  cells,
  views: [active ? 'active' : 'archived'],
});
