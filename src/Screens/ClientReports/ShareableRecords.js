import { photoIdsOf } from '@tidyround/domain/photos/attachments';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../Context/Language.js';
import { Section } from '../../Controls/Card.js';
import { CheckRow } from '../../Controls/CheckRow.js';
import { Column } from '../../Controls/Layout.js';
import { ShowMore } from '../../Controls/Lists/ShowMore.js';
import { PhotoGrid } from '../../Controls/Photos/PhotoGrid.js';
import { Text } from '../../Controls/Text.js';
import { useFormat } from '../../Hooks/useFormat.js';

const INITIAL_ITEM_COUNT = 10;

const ShareableItem = ({ record, title, text, isChecked, onPress }) => {
  const format = useFormat();
  const date = record.date ?? format.dateOf(record.createdAt);
  return (
    <Column>
      <CheckRow
        title={title}
        subtitle={format.date(date, 'weekdayShort')}
        isChecked={isChecked}
        onPress={onPress}
      />
      <Column gap={8} style={styles.content}>
        {Boolean(text) && <Text variant="secondary">{text}</Text>}
        <PhotoGrid ids={photoIdsOf(record)} />
      </Column>
    </Column>
  );
};

/** `records` of `entity` to tick. `describe(record)` gives the `title` and `text` that the client would read. */
export const ShareableRecords = ({
  entity,
  records,
  describe,
  sharing,
  ...section
}) => {
  const { t } = useTranslation();
  const { getIsShared, setShared } = sharing;
  if (records.length === 0) return null;

  const counts = {
    part: records.filter(getIsShared).length,
    whole: records.length,
  };
  return (
    <Section aside={t('insights.outOf', counts)} {...section}>
      <Text variant="secondary">{t(`clientReports.clientSees.${entity}`)}</Text>
      <ShowMore
        isDivided
        items={records}
        first={INITIAL_ITEM_COUNT}
        renderItem={record => (
          <ShareableItem
            record={record}
            {...describe(record)}
            isChecked={getIsShared(record)}
            onPress={() => {
              setShared(entity, record, !getIsShared(record));
            }}
          />
        )}
      />
    </Section>
  );
};

const styles = StyleSheet.create({
  content: { paddingStart: 38, maxWidth: 420 },
});
