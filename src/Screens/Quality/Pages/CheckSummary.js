import {
  findBaselineCheck,
  findValidChecks,
} from '@tidyround/domain/quality/trend';
import { addDays } from '@tidyround/domain/time/dates';
import { capitalise } from '@tidyround/domain/translations/formats';
import { useCallback, useState } from 'react';
import { useUserSession } from '../../../Context/Engine.js';
import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';
import { Card } from '../../../Controls/Card.js';
import { StatusChip } from '../../../Controls/Chips.js';
import { Column, Divider, Line } from '../../../Controls/Layout.js';
import { NameLink } from '../../../Controls/NameLink.js';
import { SyncMark } from '../../../Controls/Sync/SyncMark.js';
import { Text } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useRecord, useRecordSelector } from '../../../Hooks/useRecords.js';
import { useRemoteQuery } from '../../../Hooks/useRemoteQuery.js';
import { CheckRing, CheckStatus } from '../Controls/CheckMarks.js';
import { selectCheckNames } from '../selectors.js';
import { HistorySheet } from './HistorySheet.js';

const MOVES = {
  1: { name: 'up', icon: 'trending-up', tone: 'good' },
  0: { name: 'same', icon: 'trending-neutral', tone: 'muted' },
  '-1': { name: 'down', icon: 'trending-down', tone: 'bad' },
};

const ChangeSinceLast = ({ check }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { history } = useUserSession();
  const { sectorId, date } = check;
  const last = findBaselineCheck(
    check,
    useRecordSelector(findValidChecks, { sectorId }),
  );

  // A sector that is checked once a quarter has its last check outside the device's window.
  const loadYear = useCallback(
    () =>
      history.fetchList('quality-checks', {
        sectorId,
        from: addDays(date, -366),
        to: date,
      }),
    [history, sectorId, date],
  );
  useRemoteQuery(!last && loadYear);
  if (!last) return null;

  const change = check.score - last.score;
  const { name, ...look } = MOVES[Math.sign(change)];
  const label = t(`quality.moves.${name}`, {
    points: Math.abs(change),
    day: format.date(last.date, 'dayShort'),
  });
  return <StatusChip label={label} {...look} />;
};

export const CheckSummary = ({ check }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { sector, inspector } = useRecordSelector(selectCheckNames, check);
  const [showsHistory, setShowsHistory] = useState(false);
  const lastEdit = check.history.at(-1);
  const editor = useRecord('users', lastEdit?.by);

  return (
    <Card>
      <Line gap={16}>
        <CheckRing check={check} size={84} />
        <Column fill>
          <NameLink entity="sites" id={check.siteId} variant="heading" />
          <Text>{sector}</Text>
          <NameLink entity="users" id={check.agentId} />
          <Text variant="secondary">
            {t('quality.madeBy', {
              day: capitalise(format.day(check.date)),
              person: inspector,
            })}
          </Text>
        </Column>
      </Line>
      <Line wrap gap={6}>
        <CheckStatus check={check} />
        {!check.voided && <ChangeSinceLast check={check} />}
        <SyncMark id={check.id} />
      </Line>
      {lastEdit && (
        <>
          <Divider />
          <Line spread style={{ marginVertical: -10, marginEnd: -12 }}>
            <Text variant="secondary">
              {t('quality.editedBy', {
                when: format.dayAndTime(lastEdit.at),
                person: editor?.displayName,
              })}
            </Text>
            <Button
              small
              kind="plain"
              title={t('quality.history')}
              onPress={() => setShowsHistory(true)}
            />
          </Line>
        </>
      )}
      {showsHistory && (
        <HistorySheet check={check} onClose={() => setShowsHistory(false)} />
      )}
    </Card>
  );
};
