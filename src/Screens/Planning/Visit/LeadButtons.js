import { useNavigation } from '@react-navigation/native';
import { isLead, leads } from '@tidyround/domain/people/roles';
import { isUnavailable } from '@tidyround/domain/planning/visitState';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useToday } from '../../../Context/Clock.js';
import { Avatar } from '../../../Controls/Avatar.js';
import { Button } from '../../../Controls/Button.js';
import { Line } from '../../../Controls/Layout.js';
import { MenuSheet } from '../../../Controls/Sheets/MenuSheet.js';
import { useMe, useRecords } from '../../../Hooks/useRecords.js';
import { usePlanWords } from '../usePlanWords.js';

export const LeadButtons = ({
  visit: { date, assignment, state },
  changes,
}) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const records = useRecords();
  const words = usePlanWords();
  const me = useMe();
  const today = useToday();
  const [isAskingWho, setIsAskingWho] = useState(false);
  if (!isLead(me)) return null;

  const { id, siteId, sectorId, agentIds } = assignment;
  const led = agentIds.filter(
    each => each !== me.id && leads(records, me, each),
  );
  const away = led.filter(agentId => isUnavailable(records, agentId, date));
  const toReplace = away.length > 0 ? away : led;
  const cover = agentId => navigate('Cover', { agentId, from: date, to: date });

  const buttons = [
    led.length > 0 &&
      date <= today && {
        icon: 'star-check-outline',
        title: t('planning.newCheck'),
        onPress: () =>
          navigate('CheckForm', { siteId, sectorId, agentId: led[0] }),
      },
    led.length > 0 &&
      date >= today && {
        icon: 'account-switch-outline',
        title: t('planning.absenceAndCover'),
        kind: state === 'to_cover' ? 'solid' : 'outline',
        onPress: () =>
          toReplace.length > 1 ? setIsAskingWho(true) : cover(toReplace[0]),
      },
    {
      icon: 'content-copy',
      title: t('planning.duplicate'),
      onPress: () =>
        navigate('AssignmentForm', {
          copyOf: id,
          date: date < today ? today : date,
        }),
    },
    changes.cancel && {
      icon: 'calendar-remove-outline',
      tone: 'bad',
      ...changes.cancel,
    },
    changes.restore && {
      icon: 'restore',
      ...changes.restore,
    },
  ];

  return (
    <Line wrap style={styles.grid}>
      {buttons.filter(Boolean).map(button => (
        <Button
          key={button.icon}
          small
          kind="outline"
          style={styles.button}
          {...button}
        />
      ))}
      {isAskingWho && (
        <MenuSheet
          title={t('planning.whoIsAbsent')}
          items={toReplace.map(agentId => ({
            leading: <Avatar name={words.nameOf(agentId)} size={38} />,
            title: words.nameOf(agentId),
            onPress: () => cover(agentId),
          }))}
          onClose={() => setIsAskingWho(false)}
        />
      )}
    </Line>
  );
};

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  button: { flexGrow: 1, flexBasis: 150, gap: 6, paddingHorizontal: 6 },
});
