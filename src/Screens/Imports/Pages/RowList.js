import { IMPORT_KINDS } from '@tidyround/domain/imports/kinds';
import { headingOf } from '@tidyround/domain/imports/vocabulary';
import { LANGUAGE_NAMES } from '@tidyround/domain/translations/languages';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTranslation } from '../../../Context/Language.js';
import { Card } from '../../../Controls/Card.js';
import { Column, Line } from '../../../Controls/Layout.js';
import { List } from '../../../Controls/Lists/List.js';
import { Row } from '../../../Controls/Row.js';
import { Text } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { Facts } from '../../Admin/Controls/Facts.js';
import { useMoney } from '../../Contracts/useMoney.js';
import { formatWeekday } from '../../Planning/dayNames.js';
import { ActionChip } from '../Controls/ActionChip.js';
import { SkipButton } from '../Controls/SkipButton.js';

const FLEX = { site: 1.3, agents: 1.5, start: 0.6, end: 0.6, endsNextDay: 0.8 };

// The sidebar, the page margins, and the line, action and button columns.
const RESERVED_WIDTH = 612;
const MIN_COLUMN_WIDTH = 90;

const useCellText = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const formatMoney = useMoney();
  const formatHours = minutes => format.number(minutes / 60);
  const formatFullDate = date => format.date(date, 'full');
  const formatters = {
    role: role => t(`roles.${role}`),
    language: language => LANGUAGE_NAMES[language],
    date: formatFullDate,
    until: formatFullDate,
    days: days => days.map(day => formatWeekday(day, format)).join(' '),
    endsNextDay: endsNextDay => (endsNextDay ? t('imports.yes') : ''),
    weekOfMonth: week =>
      week > 0 ? week : t('imports.words.last').split(',')[0],
    contractHours: formatHours,
    soldHours: formatHours,
    monthlyPrice: formatMoney,
    hourlyCost: formatMoney,
  };
  return ({ values, replaces = {} }, column) => {
    const formatValue = (value = null) =>
      value === null
        ? t('imports.noValue')
        : (formatters[column] ?? String)(value);
    if (column in replaces) {
      return t('imports.change', {
        before: formatValue(replaces[column]),
        after: formatValue(values[column]),
      });
    }
    return column in values ? formatValue(values[column]) : '';
  };
};

const SkipReason = ({ row: { reason } }) => {
  const { t } = useTranslation();
  return reason ? (
    <Text variant="secondary">{t(`imports.skipReasons.${reason}`)}</Text>
  ) : null;
};

/** The rows as they were understood, so that a misread shows before it is saved. */
export const RowList = ({ kind, rows, header, onToggle }) => {
  const { t } = useTranslation();
  const formatCell = useCellText();
  const items = useMemo(
    () => rows.map(row => ({ ...row, id: String(row.line) })),
    [rows],
  );
  const filledColumns = IMPORT_KINDS[kind].columns.filter(column =>
    rows.some(
      ({ values, replaces = {} }) => column in values || column in replaces,
    ),
  );
  const [main, ...others] = filledColumns;
  const { width } = useWindowDimensions();
  const fitsTable =
    width >= RESERVED_WIDTH + filledColumns.length * MIN_COLUMN_WIDTH;

  const renderCard = row => (
    <Card>
      <Row
        title={formatCell(row, main)}
        subtitle={`${t('imports.line')} ${row.line}`}
        status={<ActionChip action={row.action} />}
        action={!row.reason && <SkipButton row={row} onToggle={onToggle} />}
      />
      <Facts
        facts={others.map(column => [
          headingOf(t, column),
          formatCell(row, column),
        ])}
      />
      {row.reason && (
        <Line>
          <Column fill>
            <SkipReason row={row} />
          </Column>
          <SkipButton row={row} onToggle={onToggle} />
        </Line>
      )}
    </Card>
  );

  const columns = [
    { title: t('imports.line'), width: 64, render: ({ line }) => line },
    ...filledColumns.map(column => ({
      title: headingOf(t, column),
      isMain: column === main,
      flex: FLEX[column],
      render: row => formatCell(row, column),
    })),
    {
      width: rows.some(({ reason }) => reason) ? 240 : 140,
      render: row => (
        <Column gap={4}>
          <Line>
            <ActionChip action={row.action} />
          </Line>
          <SkipReason row={row} />
        </Column>
      ),
    },
    {
      width: 112,
      hasButtons: true,
      render: row => <SkipButton row={row} onToggle={onToggle} />,
    },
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
