import { useNavigation } from '@react-navigation/native';
import { newestFirst } from '@tidyround/domain/text/sorting';
import { useTranslation } from '../../../Context/Language.js';
import { Section } from '../../../Controls/Card.js';
import { Line } from '../../../Controls/Layout.js';
import { ShowMore } from '../../../Controls/Lists/ShowMore.js';
import { Row } from '../../../Controls/Row.js';
import { Text } from '../../../Controls/Text.js';
import { useRecordSelector } from '../../../Hooks/useRecords.js';
import { RequestStatus } from '../../Requests/Controls/RequestStatus.js';
import { useDaysText } from '../../Requests/useDaysText.js';

const selectAbsences = (records, authorId) =>
  newestFirst(
    records.where('requests', { authorId }).filter(({ firstDay }) => firstDay),
    'firstDay',
  );

export const AbsencesCard = ({ user }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDays = useDaysText();
  const absences = useRecordSelector(selectAbsences, user.id);
  return (
    <Section icon="account-off-outline" title={t('pages.absences')}>
      <ShowMore
        isDivided
        first={3}
        items={absences}
        renderItem={request => (
          <Row
            title={formatDays(request)}
            subtitle={t(`requests.absenceKinds.${request.absenceKind}`)}
            status={
              <Line wrap gap={4}>
                <RequestStatus request={request} />
              </Line>
            }
            onPress={() => navigation.navigate('Request', { id: request.id })}
          />
        )}
      />
      {absences.length === 0 && (
        <Text tone="muted">{t('pages.noAbsences')}</Text>
      )}
    </Section>
  );
};
