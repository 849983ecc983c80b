import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '../../../Context/Language.js';
import { Avatar } from '../../../Controls/Avatar.js';
import { Button } from '../../../Controls/Button.js';
import { Card } from '../../../Controls/Card.js';
import { Note } from '../../../Controls/Note.js';
import { Row } from '../../../Controls/Row.js';
import { joinLabels } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useDaysText } from '../useDaysText.js';
import { BestOffer } from './BestOffer.js';

/** `laterVisits` still need cover, but fall after the selected period. */
export const AbsenteeItem = ({
  user,
  absences,
  toCover,
  laterVisits,
  onChoose,
  onExtendPeriod,
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDays = useDaysText();
  const format = useFormat();
  const [absence] = absences;
  const absenceText = joinLabels(
    absence && t('cover.isAbsent'),
    ...absences.map(formatDays),
    user.lastDay &&
      t('availability.lastDay', {
        day: format.date(user.lastDay, 'weekdayShort'),
      }),
  );
  const needsHandover =
    (!user.active || Boolean(user.lastDay)) && toCover.length > 0;

  return (
    <Card>
      <Row
        leading={<Avatar name={user.displayName} size={38} tone="warning" />}
        title={user.displayName}
        subtitle={user.active ? absenceText : t('cover.isDisabled')}
        subtitleTone="warning"
        onPress={
          absence && (() => navigation.navigate('Request', { id: absence.id }))
        }
      />
      {needsHandover && (
        <Note
          action={
            <Button
              small
              kind="plain"
              title={t('handovers.title')}
              onPress={() =>
                navigation.navigate('Handover', { userId: user.id })
              }
            />
          }
        >
          {t('coverRequests.lastingHint')}
        </Note>
      )}
      {toCover.length > 0 && (
        <BestOffer absentee={user} visits={toCover} onChoose={onChoose} />
      )}
      {laterVisits.length > 0 && (
        <Note
          tone="warning"
          action={
            <Button
              small
              kind="plain"
              title={t('cover.showLater')}
              onPress={() => onExtendPeriod(laterVisits.at(-1).date)}
            />
          }
        >
          {t('cover.laterCount', { count: laterVisits.length })}
        </Note>
      )}
      {toCover.length === 0 && laterVisits.length === 0 && (
        <Note tone="good">{t('cover.nothing')}</Note>
      )}
    </Card>
  );
};
