import { answerCover } from '@tidyround/domain/requests/coverRequests';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';
import { Card } from '../../../Controls/Card.js';
import { IconCircle } from '../../../Controls/Icon.js';
import { Column, Line } from '../../../Controls/Layout.js';
import { ShowMore } from '../../../Controls/Lists/ShowMore.js';
import { Text } from '../../../Controls/Text.js';
import { useRun } from '../../../Hooks/useCommands.js';
import { useRecordSelector } from '../../../Hooks/useRecords.js';
import { useRuleContext } from '../../../Hooks/useRuleContext.js';
import { useVisitText } from '../../Planning/useVisitText.js';
import { selectAskedRequests } from './selectors.js';

const SHOWN_VISIT_COUNT = 3;

const CoverQuestion = ({ id, visits }) => {
  const { t } = useTranslation();
  const run = useRun();
  const formatVisit = useVisitText();
  const sendAnswer = status =>
    run(answerCover, { id, status }, t(`coverRequests.answered.${status}`));
  return (
    <Card isWidget>
      <Line gap={10}>
        <IconCircle icon="account-switch-outline" />
        <Column fill>
          <Text variant="title">
            {t('notices.assignment.coverAsked.title')}
          </Text>
          <ShowMore
            items={visits}
            first={SHOWN_VISIT_COUNT}
            renderItem={visit => (
              <Text variant="secondary">{formatVisit(visit)}</Text>
            )}
          />
        </Column>
      </Line>
      <Line style={styles.buttons}>
        <Button
          small
          fill
          kind="outline"
          title={t('coverRequests.decline')}
          onPress={() => sendAnswer('declined')}
        />
        <Button
          small
          fill
          title={t('coverRequests.accept')}
          onPress={() => sendAnswer('accepted')}
        />
      </Line>
    </Card>
  );
};

/** "Can you cover?", for each request that the user has yet to answer, or only for that of `visitId`. */
export const CoverQuestions = ({ visitId }) =>
  useRecordSelector(selectAskedRequests, useRuleContext())
    .filter(({ visits }) => !visitId || visits.some(({ id }) => id === visitId))
    .map(request => <CoverQuestion key={request.id} {...request} />);

const styles = StyleSheet.create({ buttons: { alignItems: 'stretch' } });
