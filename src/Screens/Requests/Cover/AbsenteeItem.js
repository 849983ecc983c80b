import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '../../../Context/Language.js';
import { Avatar } from '../../../Controls/Avatar.js';
import { Button } from '../../../Controls/Button.js';
import { Card } from '../../../Controls/Card.js';
import { Column, Divider, Line } from '../../../Controls/Layout.js';
import { Note } from '../../../Controls/Note.js';
import { Row } from '../../../Controls/Row.js';
import { Text, joinLabels } from '../../../Controls/Text.js';
import { useDaysText } from '../useDaysText.js';
import { OfferRow } from './OfferRow.js';
import { useCover } from './useCover.js';

const BestOffer = ({ absentee, visits, onChoose }) => {
  const { t } = useTranslation();
  const { offers, acceptOffer } = useCover({ absentee, visits, limit: 1 });
  const [best] = offers;
  const total = visits.length;
  const chooser = { small: true, kind: 'outline', onPress: onChoose };

  if (!best?.freeCount) {
    return (
      <>
        <Note tone="warning">{t('cover.nobody')}</Note>
        {best && <Button {...chooser} title={t('cover.chooseAnyway')} />}
      </>
    );
  }
  return (
    <>
      <Divider />
      <Text variant="caption">{t('cover.suggested', { count: total })}</Text>
      <Line wrap gap={10}>
        <Column style={{ flexGrow: 6, flexBasis: 240 }}>
          <OfferRow offer={best} total={total} />
        </Column>
        <Line style={{ flexGrow: 1, flexBasis: 260 }}>
          <Button {...chooser} fill title={t('cover.someoneElse')} />
          <Button
            small
            fill
            title={t('cover.give', { count: best.freeCount })}
            onPress={() => acceptOffer(best)}
          />
        </Line>
      </Line>
    </>
  );
};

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
  const daysText = useDaysText();
  const [absence] = absences;

  return (
    <Card>
      <Row
        leading={<Avatar name={user.displayName} size={38} tone="warning" />}
        title={user.displayName}
        subtitle={
          user.active
            ? joinLabels(t('cover.isAbsent'), ...absences.map(daysText))
            : t('cover.isDisabled')
        }
        subtitleTone="warning"
        onPress={
          absence && (() => navigation.navigate('Request', { id: absence.id }))
        }
      />
      {!user.active && <Note>{t('cover.disabledHint')}</Note>}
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
