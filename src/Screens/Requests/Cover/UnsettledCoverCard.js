import { useTranslation } from '../../../Context/Language.js';
import { Section } from '../../../Controls/Card.js';
import { ShowMore } from '../../../Controls/Lists/ShowMore.js';
import { joinLabels } from '../../../Controls/Text.js';
import { useRecordSelector } from '../../../Hooks/useRecords.js';
import { useRuleContext } from '../../../Hooks/useRuleContext.js';
import { useOpenVisit } from '../../Planning/useOpenVisit.js';
import { useVisitText } from '../../Planning/useVisitText.js';
import { CoverAnswerRow } from './CoverAnswerRow.js';
import { selectUnsettledRequests } from './selectors.js';

/** For a lead: who has not answered a cover request, and who has said no. */
export const UnsettledCoverCard = () => {
  const { t } = useTranslation();
  const openVisit = useOpenVisit();
  const formatVisit = useVisitText();
  const requests = useRecordSelector(selectUnsettledRequests, useRuleContext());
  if (requests.length === 0) return null;
  return (
    <Section
      isWidget
      icon="account-switch-outline"
      title={t('coverRequests.title')}
    >
      <ShowMore
        isDivided
        first={3}
        items={requests}
        renderItem={({ userId, status, visits }) => (
          <CoverAnswerRow
            userId={userId}
            status={status}
            detail={joinLabels(
              visits.length > 1 &&
                t('planning.visits', { count: visits.length }),
              formatVisit(visits[0]),
            )}
            onPress={() => openVisit(visits[0])}
          />
        )}
      />
    </Section>
  );
};
