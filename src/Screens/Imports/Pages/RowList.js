import { IMPORT_KINDS } from '@tidyround/domain/imports/kinds';
import { headingOf } from '@tidyround/domain/imports/vocabulary';
import { addDays, mondayOf } from '@tidyround/domain/time/dates';
import { LANGUAGE_NAMES } from '@tidyround/domain/translations/languages';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTranslation } from '../../../Context/Language.js';
import { Card } from '../../../Controls/Card.js';
import { List } from '../../../Controls/Lists/List.js';
import { Row } from '../../../Controls/Row.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { Facts } from '../../Admin/Controls/Facts.js';
import { ActionChip } from '../Controls/ActionChip.js';

const FLEX = { site: 1.3, agents: 1.5, start: 0.6, end: 0.6, endsNextDay: 0.8 };

// The sidebar, the page margins, and the line and action columns.
const RESERVED_WIDTH = 500;
const MIN_COLUMN_WIDTH = 90;

const useCellText = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const fullDate = date => format.date(date, 'full');
  const writers = {
    role: role => t(`roles.${role}`),
    language: language => LANGUAGE_NAMES[language],
    date: fullDate,
    until: fullDate,
    days: (days, { date }) =>
      days
        .map(day =>
          format.date(addDays(mondayOf(date), day - 1), 'weekdayName'),
        )
        .join(' '),
    endsNextDay: isSo => (isSo ? t('imports.yes') : ''),
  };
  return ({ values, replaces }, column) =>
    [replaces?.[column], values[column]]
      .filter(value => value !== undefined)
      .map(value => (writers[column] ?? String)(value, values))
      .join(' → ');
};

/** The rows as they were understood, so that a misread shows before it is saved. */
export const RowList = ({ kind, rows, header }) => {
  const { t } = useTranslation();
  const textOf = useCellText();
  const items = useMemo(
    () => rows.map(row => ({ ...row, id: String(row.line) })),
    [rows],
  );
  const filledColumns = IMPORT_KINDS[kind].columns.filter(column =>
    rows.some(({ values }) => column in values),
  );
  const [main, ...others] = filledColumns;
  const { width } = useWindowDimensions();
  const fitsTable =
    width >= RESERVED_WIDTH + filledColumns.length * MIN_COLUMN_WIDTH;

  const renderCard = row => (
    <Card>
      <Row
        title={textOf(row, main)}
        subtitle={`${t('imports.line')} ${row.line}`}
        aside={<ActionChip action={row.action} />}
      />
      <Facts
        facts={others.map(column => [
          headingOf(t, column),
          textOf(row, column),
        ])}
      />
    </Card>
  );

  const columns = [
    { title: t('imports.line'), width: 64, render: ({ line }) => line },
    ...filledColumns.map(column => ({
      title: headingOf(t, column),
      isMain: column === main,
      flex: FLEX[column],
      render: row => textOf(row, column),
    })),
    { width: 140, render: ({ action }) => <ActionChip action={action} /> },
  ];

  return (
    <List
      items={items}
      header={header}
      renderCard={renderCard}
      columns={fitsTable ? columns : undefined}
    />
  );
};
