import { headingOf } from '@tidyround/domain/imports/vocabulary';
import { useMemo } from 'react';
import { useTranslation } from '../../../Context/Language.js';
import { Card } from '../../../Controls/Card.js';
import { Column, Line } from '../../../Controls/Layout.js';
import { List } from '../../../Controls/Lists/List.js';
import { Text, joinLabels } from '../../../Controls/Text.js';
import { SkipButton } from '../Controls/SkipButton.js';

export const ErrorList = ({ rows, errors, header, onToggle }) => {
  const { t } = useTranslation();
  const items = useMemo(() => {
    const valuesByLine = new Map(
      rows.map(({ line, values }) => [line, values]),
    );
    return errors.map(error => ({
      ...error,
      id: `${error.line} ${error.column}`,
      value: valuesByLine.get(error.line)?.[error.column],
    }));
  }, [rows, errors]);

  const getColumnTitle = ({ column }) => column && headingOf(t, column);
  const renderProblem = ({ code }) => (
    <Text tone="bad">
      {t([
        `imports.problems.${code}`,
        `fieldErrors.${code}`,
        'fieldErrors.invalid',
      ])}
    </Text>
  );

  const renderCard = error => (
    <Card>
      <Line>
        <Column fill gap={2}>
          <Text variant="title">
            {joinLabels(
              `${t('imports.line')} ${error.line}`,
              getColumnTitle(error),
            )}
          </Text>
          {Boolean(error.value) && (
            <Text tone="muted" numberOfLines={2}>
              {error.value}
            </Text>
          )}
          {renderProblem(error)}
        </Column>
        <SkipButton row={error} onToggle={onToggle} />
      </Line>
    </Card>
  );

  const columns = [
    { title: t('imports.line'), width: 64, render: ({ line }) => line },
    { title: t('imports.column'), isMain: true, render: getColumnTitle },
    { title: t('imports.inFile'), render: ({ value }) => value },
    { title: t('imports.problem'), flex: 3, render: renderProblem },
    {
      width: 112,
      hasButtons: true,
      render: error => <SkipButton row={error} onToggle={onToggle} />,
    },
  ];

  return (
    <List
      items={items}
      header={header}
      renderCard={renderCard}
      columns={columns}
    />
  );
};
