import { useNavigation } from '@react-navigation/native';
import {
  editAssignment,
  scopesFor,
} from '@tidyround/domain/planning/editAssignment';
import { capitalise } from '@tidyround/domain/translations/formats';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMinute, useToday } from '../../../Context/Clock.js';
import { useServices } from '../../../Context/Engine.js';
import { MenuSheet } from '../../../Controls/Sheets/MenuSheet.js';
import { ReasonSheet } from '../../../Controls/Sheets/ReasonSheet.js';
import { Text, dotted } from '../../../Controls/Text.js';
import { useCan, useRun } from '../../../Hooks/useCommands.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useRecords } from '../../../Hooks/useRecords.js';
import { usePlanWords } from '../usePlanWords.js';

const SCOPE_ICONS = {
  day: 'calendar-today',
  following: 'calendar-arrow-right',
};
const CANCEL_REASONS = ['closed', 'client', 'holiday', 'mistake'];

/** Whichever of the `edit`, `cancel` and `restore` buttons apply, and the `sheet` that they open. */
export const usePlanChanges = visit => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { newId } = useServices();
  const format = useFormat();
  const words = usePlanWords();
  const run = useRun();
  const [sheet, setSheet] = useState(null);
  const { id, cancelled } = visit.assignment;
  const scopes = scopesFor(visit, {
    records: useRecords(),
    today: useToday(),
    time: useMinute(),
    timeZone: format.timeZone,
  });
  if (!useCan(editAssignment) || scopes.length === 0) return {};

  const isLaterOnly = scopes[0].scope !== 'day';
  const close = () => setSheet(null);
  const daysText = ({ scope, on }) => {
    const day = format.date(on, 'weekday');
    return scope === 'day' ? capitalise(day) : t('planning.from', { day });
  };

  const askScope = (title, act) => {
    if (scopes.every(({ scope }) => scope === 'day')) return act(scopes[0]);
    const items = scopes.map(choice => ({
      icon: SCOPE_ICONS[choice.scope],
      title: t(`planning.scopes.${isLaterOnly ? 'later' : choice.scope}`),
      subtitle: daysText(choice),
      onPress: () => act(choice),
    }));
    return setSheet(<MenuSheet title={title} items={items} onClose={close} />);
  };

  const edit = ({ scope, on }) =>
    navigation.navigate('AssignmentForm', { id, date: on, scope });

  const cancel = choice =>
    setSheet(
      <ReasonSheet
        title={t('planning.whyCancel')}
        confirmTitle={t(
          choice.scope === 'day' ? 'planning.cancel' : 'planning.cancelAll',
        )}
        command={editAssignment}
        fields={{ id, ...choice, newId: newId(), cancelled: true }}
        name="cancelReason"
        presets={CANCEL_REASONS.map(name => t(`planning.reasons.${name}`))}
        savedMessage={t('planning.cancelled')}
        onClose={close}
      >
        <Text tone="muted">
          {dotted(words.site(visit.assignment), daysText(choice))}
        </Text>
      </ReasonSheet>,
    );

  const restore = choice =>
    run(
      editAssignment,
      { id, ...choice, newId: newId(), cancelled: false },
      t('planning.restored'),
    );

  const withScope = (title, act) => ({
    title,
    onPress: () => askScope(title, act),
  });

  return cancelled
    ? { sheet, restore: withScope(t('planning.restore'), restore) }
    : {
        sheet,
        edit: withScope(t('planning.edit'), edit),
        cancel: withScope(
          t(isLaterOnly ? 'planning.cancelLater' : 'planning.cancel'),
          cancel,
        ),
      };
};
