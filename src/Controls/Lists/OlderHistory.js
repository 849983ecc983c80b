import { getEntity } from '@tidyround/domain/commands/registry';
import { windowStart } from '@tidyround/domain/records/window';
import { addDays } from '@tidyround/domain/time/dates';
import isEqual from 'fast-deep-equal';
import { memo, useState } from 'react';
import { useSelector } from 'react-redux';
import { useToday } from '../../Context/Clock.js';
import { useUserSession } from '../../Context/Engine.js';
import { useTranslation } from '../../Context/Language.js';
import { useAttempt } from '../../Hooks/useFailure.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useMe, useRecord } from '../../Hooks/useRecords.js';
import { Button } from '../Button.js';
import { Column } from '../Layout.js';
import { Text } from '../Text.js';

const STEP_DAYS = 30;

const HistoryPager = ({ entities }) => {
  const { t } = useTranslation();
  const { history } = useUserSession();
  const { role, orgId } = useMe();
  const organization = useRecord('organizations', orgId);
  const today = useToday();
  const format = useFormat();
  const attempt = useAttempt();
  const [firstDay, setFirstDay] = useState(() =>
    windowStart(getEntity(entities[0]), role, today),
  );
  if (!organization || organization.createdAt >= firstDay) return null;

  const showOlder = async () => {
    const range = { from: addDays(firstDay, -STEP_DAYS), to: firstDay };
    await Promise.all(entities.map(entity => history.fetchList(entity, range)));
    setFirstDay(range.from);
  };

  return (
    <Column style={{ alignItems: 'center', paddingTop: 12 }}>
      <Text variant="secondary">
        {t('common.shownSince', { day: format.day(firstDay) })}
      </Text>
      <Button
        small
        kind="plain"
        icon="history"
        title={t('common.showOlder')}
        onPress={() => attempt(showOlder)}
      />
    </Column>
  );
};

/** A list footer that fetches STEP_DAYS more of `entities` per tap. An eviction restarts it. */
export const OlderHistory = memo(function OlderHistory({ entities }) {
  const evictionCount = useSelector(state => state.records.evictionCount);
  return <HistoryPager key={evictionCount} entities={entities} />;
}, isEqual);
