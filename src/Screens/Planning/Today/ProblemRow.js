import { useNavigation } from '@react-navigation/native';
import { isUnavailable } from '@tidyround/domain/planning/attendance';
import { useTranslation } from '../../../Context/Language.js';
import { Avatar } from '../../../Controls/Avatar.js';
import { Row } from '../../../Controls/Row.js';
import { joinLabels } from '../../../Controls/Text.js';
import { useMe, useRecords } from '../../../Hooks/useRecords.js';
import { CallButton } from '../Controls/links.js';
import { RowButton } from '../Controls/RowButton.js';
import { useStateLook } from '../Controls/VisitState.js';
import { useOpenVisit } from '../useOpenVisit.js';
import { usePlanWords } from '../usePlanWords.js';

/** A visit that needs attention, with its remedy one tap away. */
export const ProblemRow = ({ visit, lastContactOf }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const records = useRecords();
  const words = usePlanWords();
  const me = useMe();
  const open = useOpenVisit();
  const { date, assignment, state } = visit;
  const { label, icon, tone } = useStateLook(state);

  const crew = assignment.agentIds
    .map(id => records.get('users', id))
    .filter(Boolean);
  const away = crew.filter(({ id }) => isUnavailable(records, id, date));
  const toCall = crew.find(
    user => user.phone && user.id !== me.id && !away.includes(user),
  );
  const person = state === 'to_cover' ? away[0] : (toCall ?? crew[0]);
  const contact = state === 'no_start' && lastContactOf(assignment.agentIds);
  const cover = () =>
    navigation.navigate('Cover', { agentId: person.id, from: date, to: date });

  return (
    <Row
      leading={<Avatar name={person?.displayName} />}
      title={joinLabels(words.site(assignment), assignment.start)}
      subtitle={[label, contact].filter(Boolean).join('\n')}
      subtitleTone={tone}
      onPress={() => open(visit)}
      action={
        state === 'to_cover' ? (
          <RowButton icon={icon} title={t('planning.cover')} onPress={cover} />
        ) : (
          toCall && <CallButton user={toCall} />
        )
      }
    />
  );
};
