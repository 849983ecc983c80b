import { useTranslation } from '../../Context/Language.js';
import { Avatar } from '../../Controls/Avatar.js';
import { Row } from '../../Controls/Row.js';
import { joinLabels } from '../../Controls/Text.js';
import { useMe, useRecord } from '../../Hooks/useRecords.js';

/** Who is signed in. Its props are the Avatar's. */
export const Identity = avatar => {
  const { t } = useTranslation();
  const { displayName, role, teamId } = useMe();
  const team = useRecord('teams', teamId);
  return (
    <Row
      leading={<Avatar name={displayName} {...avatar} />}
      title={displayName}
      subtitle={joinLabels(t(`roles.${role}`), team?.name)}
    />
  );
};
