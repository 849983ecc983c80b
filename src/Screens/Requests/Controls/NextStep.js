import { moveRequest } from '@tidyround/domain/requests/processing';
import { nextStatusOf } from '@tidyround/domain/requests/requests';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../Controls/Button.js';
import { ReasonSheet } from '../../../Controls/Sheets/ReasonSheet.js';
import { STATE_LOOKS } from '../looks.js';

const QUIET = ['refused', 'closed'];

const movesOf = request => {
  const status = nextStatusOf(request);
  return request.type === 'absence' && status === 'resolved'
    ? ['refused', 'accepted'].map(outcome => ({ status, outcome }))
    : [{ status }];
};

const nameOf = ({ status, outcome }) => outcome ?? status;

/** The buttons that move a request one step on, with an optional comment. */
export const NextStep = ({ request }) => {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState(null);

  return (
    <>
      {movesOf(request).map(move => (
        <Button
          key={nameOf(move)}
          fill
          kind={QUIET.includes(nameOf(move)) ? 'outline' : 'solid'}
          icon={STATE_LOOKS[nameOf(move)].icon}
          title={t(`requests.moves.${nameOf(move)}`)}
          onPress={() => setChosen(move)}
        />
      ))}
      {chosen && (
        <ReasonSheet
          title={request.subject}
          tone={chosen.outcome === 'refused' ? 'bad' : 'brand'}
          confirmTitle={t(`requests.moves.${nameOf(chosen)}`)}
          command={moveRequest}
          fields={{ id: request.id, ...chosen }}
          name="comment"
          placeholder={t('requests.optionalComment')}
          savedMessage={t(`notices.request.${nameOf(chosen)}.title`)}
          onClose={() => setChosen(null)}
        />
      )}
    </>
  );
};
