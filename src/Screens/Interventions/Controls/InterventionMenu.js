import { useNavigation } from '@react-navigation/native';
import { editIntervention } from '@tidyround/domain/interventions/adHoc';
import { isClosed } from '@tidyround/domain/interventions/interventions';
import { isLead } from '@tidyround/domain/people/roles';
import { useState } from 'react';
import { useTranslation } from '../../../Context/Language.js';
import { MenuSheet } from '../../../Controls/Sheets/MenuSheet.js';
import { useCan } from '../../../Hooks/useCommands.js';
import {
  useMe,
  useRecord,
  useRecordSelector,
} from '../../../Hooks/useRecords.js';
import { useRuleContext } from '../../../Hooks/useRuleContext.js';
import { selectCanCancel } from '../selectors.js';
import { CancelSheet } from './CancelSheet.js';

/** The header's `action`, and the `sheet` that it has open. */
export const useInterventionMenu = intervention => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const [openSheet, setOpenSheet] = useState(null);
  const { id, date, siteId, sectorId, agentIds } = intervention;
  const assignment = useRecord('assignments', intervention.assignmentId);
  const isCancellable = useRecordSelector(
    selectCanCancel,
    intervention,
    useRuleContext(),
  );
  const agentId = agentIds.find(userId => userId !== me.id);

  const items = [
    useCan(editIntervention, intervention) &&
      !isClosed(intervention) && {
        icon: 'pencil-outline',
        title: t('common.edit'),
        onPress: () => navigation.navigate('InterventionForm', { id }),
      },
    assignment && {
      icon: 'calendar-text-outline',
      title: t('interventions.openVisit'),
      onPress: () => navigation.navigate('Visit', { id: assignment.id, date }),
    },
    isLead(me) &&
      agentId && {
        icon: 'star-check-outline',
        title: t('interventions.checkWork'),
        onPress: () =>
          navigation.navigate('CheckForm', { siteId, sectorId, agentId }),
      },
    isCancellable && {
      icon: 'cancel',
      tone: 'bad',
      title: t('interventions.cancel'),
      onPress: () => setOpenSheet('cancel'),
    },
  ].filter(Boolean);

  const close = () => setOpenSheet(null);
  const sheets = {
    menu: (
      <MenuSheet
        title={t('interventions.intervention')}
        items={items}
        onClose={close}
      />
    ),
    cancel: <CancelSheet intervention={intervention} onClose={close} />,
  };
  return {
    action: items.length > 0 && {
      icon: 'dots-vertical',
      label: t('common.moreActions'),
      onPress: () => setOpenSheet('menu'),
    },
    sheet: sheets[openSheet],
  };
};
