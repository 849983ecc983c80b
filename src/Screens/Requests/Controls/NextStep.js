import { nextStatusOf } from '@tidyround/domain/requests/requests';
import { useState } from 'react';
import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';
import { Column, Line } from '../../../Controls/Layout.js';
import { STATE_LOOKS } from '../looks.js';
import { TransitionSheet } from './TransitionSheet.js';

/** The buttons that advance a request's status, or accept or refuse an absence. */
export const NextStep = ({ request }) => {
  const { t } = useTranslation();
  const [targetState, setTargetState] = useState(null);
  const nextStatus = nextStatusOf(request);
  const needsOutcome = request.type === 'absence' && !request.outcome;

  const getButtonProps = state => ({
    icon: STATE_LOOKS[state].icon,
    title: t(`requests.moves.${state}`),
    onPress: () => setTargetState(state),
  });

  return (
    <>
      {needsOutcome ? (
        <Column fill gap={8}>
          {nextStatus === 'in_progress' && (
            <Button small kind="plain" {...getButtonProps(nextStatus)} />
          )}
          <Line gap={10}>
            <Button fill kind="outline" {...getButtonProps('refused')} />
            <Button fill {...getButtonProps('accepted')} />
          </Line>
        </Column>
      ) : (
        <Button
          fill
          kind={nextStatus === 'closed' ? 'outline' : 'solid'}
          {...getButtonProps(nextStatus)}
        />
      )}
      {targetState && (
        <TransitionSheet
          request={request}
          targetState={targetState}
          onClose={() => setTargetState(null)}
        />
      )}
    </>
  );
};
