import { editAssignment } from '@tidyround/domain/planning/editAssignment';
import {
  buildReturnFields,
  findReplacementId,
  findReturnableVisits,
} from '@tidyround/domain/requests/coverReturn';
import { capitalise } from '@tidyround/domain/translations/formats';
import { useState } from 'react';
import { useUserSession } from '../../../Context/Engine.js';
import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';
import { Section } from '../../../Controls/Card.js';
import { CheckRow } from '../../../Controls/CheckRow.js';
import { toggled } from '../../../Controls/Sheets/PickerSheet.js';
import { joinLabels } from '../../../Controls/Text.js';
import { useAttempt } from '../../../Hooks/useFailure.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useLookup, useRecordSelector } from '../../../Hooks/useRecords.js';
import { useRuleContext } from '../../../Hooks/useRuleContext.js';

const selectVisits = (records, request, context) =>
  findReturnableVisits(request, { ...context, records });

/** Offers the author the covered visits on days that their absence no longer includes. */
export const ReturnableVisits = ({ request }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { submitAll } = useUserSession();
  const attempt = useAttempt();
  const getSite = useLookup('sites');
  const getUser = useLookup('users');
  const visits = useRecordSelector(selectVisits, request, useRuleContext());
  const [untickedIds, setUntickedIds] = useState([]);
  if (visits.length === 0) return null;

  const { authorId } = request;
  const name = getUser(authorId)?.displayName;
  const ticked = visits.filter(({ id }) => !untickedIds.includes(id));
  const returnVisits = () =>
    attempt(
      () =>
        submitAll(
          ticked.map(visit => [
            editAssignment,
            buildReturnFields(visit, authorId),
          ]),
        ),
      t('requests.returned', { count: ticked.length, name }),
    );

  return (
    <Section icon="undo-variant" title={t('requests.returnable')}>
      {visits.map(visit => (
        <CheckRow
          key={visit.id}
          title={joinLabels(
            capitalise(format.date(visit.date, 'weekdayShort')),
            visit.assignment.start,
          )}
          subtitle={joinLabels(
            getSite(visit.assignment.siteId)?.name,
            getUser(findReplacementId(visit, authorId))?.displayName,
          )}
          isChecked={ticked.includes(visit)}
          onPress={() => setUntickedIds(ids => toggled(ids, visit.id))}
        />
      ))}
      <Button
        small
        title={t('requests.returnTo', { name })}
        disabled={ticked.length === 0}
        onPress={returnVisits}
      />
    </Section>
  );
};
