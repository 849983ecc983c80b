import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';
import { Column, Divider, Line } from '../../../Controls/Layout.js';
import { Note } from '../../../Controls/Note.js';
import { Text } from '../../../Controls/Text.js';
import { OfferRow } from './OfferRow.js';
import { useCover } from './useCover.js';

export const BestOffer = ({ absentee, visits, onChoose }) => {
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
