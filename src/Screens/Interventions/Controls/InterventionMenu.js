import { useNavigation } from '@react-navigation/native';
import { editIntervention } from '@tidyround/domain/interventions/adHoc';
import { isClosed } from '@tidyround/domain/interventions/interventions';
import { changeStatus } from '@tidyround/domain/interventions/status';
import { isLead } from '@tidyround/domain/people/roles';
import { useState } from 'react';
import { useTranslation } from '../../../Context/Language.js';
import { MenuSheet } from '../../../Controls/Sheets/MenuSheet.js';
import { ReasonSheet } from '../../../Controls/Sheets/ReasonSheet.js';
import { useCan } from '../../../Hooks/useCommands.js';
import { useMe, useRecord } from '../../../Hooks/useRecords.js';

const REASONS = ['noAccess', 'siteClosed', 'clientAsked', 'noEquipment'];

const CancelSheet = ({ id, onClose }) => {
  const { t } = useTranslation();
  return (
    <ReasonSheet
      title={t('interventions.cancelQuestion')}
      confirmTitle={t('interventions.cancel')}
      command={changeStatus}
      fields={{ id, status: 'cancelled' }}
      name="cancelReason"
      presets={REASONS.map(name => t(`interventions.reasons.${name}`))}
      savedMessage={t('notices.intervention.cancelled.title')}
      onClose={onClose}
    />
  );
};

/** The header's `action`, and the `sheet` that it has open. */
export const useInterventionMenu = intervention => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const [openSheet, setOpenSheet] = useState(null);
  const { id, date, siteId, sectorId, agentIds } = intervention;
  const assignment = useRecord('assignments', intervention.assignmentId);
  const isOpen = !isClosed(intervention);
  const agentId = agentIds.find(userId => userId !== me.id);

  const items = [
    useCan(editIntervention, intervention) &&
      isOpen && {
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
    isOpen &&
      (isLead(me) || agentIds.includes(me.id)) && {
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
    cancel: <CancelSheet id={id} onClose={close} />,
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
