import { useTranslation } from '../../../Context/Language.js';
import { Row } from '../../../Controls/Row.js';
import { useMe, useRecord } from '../../../Hooks/useRecords.js';
import { CallButton } from '../../Planning/Controls/links.js';

const LOOKS = {
  asked: { icon: 'clock-outline', tone: 'warning' },
  accepted: { icon: 'check', tone: 'good' },
  declined: { icon: 'close', tone: 'bad' },
};

/** A replacement's answer, with a button to call them. */
export const CoverAnswerRow = ({ userId, status, detail, onPress }) => {
  const { t } = useTranslation();
  const me = useMe();
  const user = useRecord('users', userId);
  return (
    <Row
      {...LOOKS[status]}
      title={user?.displayName}
      subtitle={[t(`coverRequests.statuses.${status}`), detail]
        .filter(Boolean)
        .join('\n')}
      subtitleTone={LOOKS[status].tone}
      action={userId !== me.id && <CallButton user={user} />}
      onPress={onPress}
    />
  );
};
