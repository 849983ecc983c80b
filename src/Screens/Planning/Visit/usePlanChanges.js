import { useNavigation } from '@react-navigation/native';
import {
  editAssignment,
  getScopes,
} from '@tidyround/domain/planning/editAssignment';
import { capitalise } from '@tidyround/domain/translations/formats';
import { useState } from 'react';
import { useServices } from '../../../Context/Engine.js';
import { useTranslation } from '../../../Context/Language.js';
import { MenuSheet } from '../../../Controls/Sheets/MenuSheet.js';
import { ReasonSheet } from '../../../Controls/Sheets/ReasonSheet.js';
import { Text, joinLabels } from '../../../Controls/Text.js';
import { useCan, useRun } from '../../../Hooks/useCommands.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useRecordSelector } from '../../../Hooks/useRecords.js';
import { useRuleContext } from '../../../Hooks/useRuleContext.js';
import { selectPlace } from '../selectors.js';

const SCOPE_ICONS = {
  day: 'calendar-today',
  following: 'calendar-arrow-right',
};
export const CANCEL_REASONS = ['closed', 'client', 'holiday', 'mistake'];

const selectScopes = (records, visit, context) =>
  getScopes(visit, { ...context, records });

const isLaterOnly = choices => choices.every(({ scope }) => scope !== 'day');

/** Returns props for the applicable `edit`, `cancel` and `restore` buttons, and their `sheet`. */
export const usePlanChanges = visit => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { newId } = useServices();
  const format = useFormat();
  const { siteName } = useRecordSelector(selectPlace, visit.assignment);
  const run = useRun();
  const [sheet, setSheet] = useState(null);
  const { id, cancelled, cancelReason } = visit.assignment;
  const scopes = useRecordSelector(selectScopes, visit, useRuleContext());
  if (!useCan(editAssignment, visit.assignment)) return {};

  const closeSheet = () => setSheet(null);
  const formatDays = ({ scope, on }) => {
    const day = format.date(on, 'weekday');
    return scope === 'day' ? capitalise(day) : t('planning.from', { day });
  };

  const selectScope = (title, choices, onSelect) => {
    if (choices.every(({ scope }) => scope === 'day'))
      return onSelect(choices[0]);
    const items = choices.map(choice => ({
      icon: SCOPE_ICONS[choice.scope],
      title: t(
        `planning.scopes.${choice.on === visit.date ? choice.scope : 'later'}`,
      ),
      subtitle: formatDays(choice),
      onPress: () => onSelect(choice),
    }));
    return setSheet(
      <MenuSheet title={title} items={items} onClose={closeSheet} />,
    );
  };

  // Without `base`, a later edit of any other field would count as a conflict.
  const buildToggleFields = choice => ({
    id,
    ...choice,
    newId: newId(),
    cancelled: !cancelled,
    base: cancelled ? { cancelled } : { cancelled, cancelReason },
  });

  const openForm = ({ scope, on }) =>
    navigation.navigate('AssignmentForm', { id, date: on, scope });

  const openCancelSheet = choice =>
    setSheet(
      <ReasonSheet
        title={t('planning.whyCancel')}
        confirmTitle={t(
          choice.scope === 'day' ? 'planning.cancel' : 'planning.cancelAll',
        )}
        command={editAssignment}
        fields={buildToggleFields(choice)}
        name="cancelReason"
        presets={CANCEL_REASONS.map(name => t(`planning.reasons.${name}`))}
        savedMessage={t('planning.cancelled')}
        onClose={closeSheet}
      >
        <Text tone="muted">{joinLabels(siteName, formatDays(choice))}</Text>
      </ReasonSheet>,
    );

  const restoreVisits = choice =>
    run(editAssignment, buildToggleFields(choice), t('planning.restored'));

  const getButtonProps = (title, choices, onSelect) =>
    choices.length > 0 && {
      title,
      onPress: () => selectScope(title, choices, onSelect),
    };

  return cancelled
    ? {
        sheet,
        restore: getButtonProps(
          t(
            isLaterOnly(scopes.restore)
              ? 'planning.restoreLater'
              : 'planning.restore',
          ),
          scopes.restore,
          restoreVisits,
        ),
      }
    : {
        sheet,
        edit: getButtonProps(t('planning.edit'), scopes.edit, openForm),
        cancel: getButtonProps(
          t(
            isLaterOnly(scopes.cancel)
              ? 'planning.cancelLater'
              : 'planning.cancel',
          ),
          scopes.cancel,
          openCancelSheet,
        ),
      };
};
