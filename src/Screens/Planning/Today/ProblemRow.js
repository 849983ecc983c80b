import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from '../../../Context/Language.js';
import { Avatar } from '../../../Controls/Avatar.js';
import { Row } from '../../../Controls/Row.js';
import { joinLabels } from '../../../Controls/Text.js';
import { useMe, useRecord } from '../../../Hooks/useRecords.js';
import { CallButton } from '../Controls/links.js';
import { RowButton } from '../Controls/RowButton.js';
import { useStateLook } from '../Controls/VisitState.js';

/** A person who is missing from a visit, with the remedy one tap away. */
export const ProblemRow = memo(function ProblemRow({
  assignmentId,
  date,
  userId,
  state,
  lastContact,
}) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const me = useMe();
  const user = useRecord('users', userId);
  const assignment = useRecord('assignments', assignmentId);
  const site = useRecord('sites', assignment?.siteId);
  const { label, icon, tone } = useStateLook(state);
  if (!assignment) return null;

  const lines = [joinLabels(site?.name, assignment.start), label, lastContact];
  const openCover = () =>
    navigate('Cover', { agentId: userId, from: date, to: date });

  return (
    <Row
      leading={<Avatar name={user?.displayName} />}
      icon={userId ? undefined : 'account-question-outline'}
      title={userId ? user?.displayName : t('repeats.nobodyYet')}
      subtitle={lines.filter(Boolean).join('\n')}
      subtitleTone={tone}
      onPress={() => navigate('Visit', { id: assignmentId, date })}
      action={
        state === 'to_cover' ? (
          <RowButton
            icon={icon}
            title={t('planning.cover')}
            onPress={openCover}
          />
        ) : (
          userId !== me.id && <CallButton user={user} />
        )
      }
    />
  );
});
