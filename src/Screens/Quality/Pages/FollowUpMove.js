import { buildFollowUpMove } from '@tidyround/domain/quality/followUpMove';
import { useUserSession } from '../../../Context/Engine.js';
import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';
import { Card } from '../../../Controls/Card.js';
import { Row } from '../../../Controls/Row.js';
import { useAttempt } from '../../../Hooks/useFailure.js';
import { useRecord, useRecordSelector } from '../../../Hooks/useRecords.js';

/** Offers to move the rework and appointments that a change of agent has left behind. */
export const FollowUpMove = ({ check }) => {
  const { t } = useTranslation();
  const { submitAll } = useUserSession();
  const attempt = useAttempt();
  const steps = useRecordSelector(buildFollowUpMove, check);
  const name = useRecord('users', check.agentId)?.displayName;
  if (steps.length === 0) return null;

  return (
    <Card>
      <Row
        icon="account-switch-outline"
        tone="warning"
        title={t('quality.followUpMove.title')}
        subtitle={t('quality.followUpMove.hint')}
      />
      <Button
        small
        title={t('quality.followUpMove.confirm', { name })}
        onPress={() =>
          attempt(
            () => submitAll(steps),
            t('quality.followUpMove.done', { name }),
          )
        }
      />
    </Card>
  );
};
