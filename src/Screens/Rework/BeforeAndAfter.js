import { photoIdsOf } from '@tidyround/domain/photos/attachments';
import { capitalise } from '@tidyround/domain/translations/formats';
import { useState } from 'react';
import { useTranslation } from '../../Context/Language.js';
import { Section } from '../../Controls/Card.js';
import { Icon } from '../../Controls/Icon.js';
import { Column, Line } from '../../Controls/Layout.js';
import { PhotoViewer } from '../../Controls/Photos/PhotoViewer.js';
import { Thumbnail, ThumbnailFrame } from '../../Controls/Photos/Thumbnail.js';
import { Text, joinLabels } from '../../Controls/Text.js';
import { Touchable } from '../../Controls/Touchable.js';
import { useFormat } from '../../Hooks/useFormat.js';

const PhotoStack = ({ label, ids, takenAt }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [isViewing, setIsViewing] = useState(false);
  const count = ids.length;
  return (
    <Column fill gap={6}>
      {count > 0 ? (
        <Touchable label={label} onPress={() => setIsViewing(true)}>
          <Thumbnail id={ids[0]} />
        </Touchable>
      ) : (
        <ThumbnailFrame>
          <Icon name="camera-off-outline" size={26} tone="muted" />
          <Text variant="secondary">{t('rework.noPhoto')}</Text>
        </ThumbnailFrame>
      )}
      <Column>
        <Text variant="label">
          {joinLabels(label, count > 1 && t('sync.photoCount', { count }))}
        </Text>
        <Text variant="secondary">
          {capitalise(format.dayAndTime(takenAt))}
        </Text>
      </Column>
      {isViewing && (
        <PhotoViewer ids={ids} start={0} onClose={() => setIsViewing(false)} />
      )}
    </Column>
  );
};

/** The photos of `source` beside those of `afterReports`, which are newest first. */
export const BeforeAndAfter = ({ source, afterReports }) => {
  const { t } = useTranslation();
  return (
    <Section icon="compare" title={t('rework.beforeAndAfter')}>
      <Line style={{ alignItems: 'flex-start' }}>
        <PhotoStack
          label={t('rework.before')}
          ids={photoIdsOf(source)}
          takenAt={source.createdAt}
        />
        <PhotoStack
          label={t('rework.after')}
          ids={afterReports.flatMap(photoIdsOf)}
          takenAt={afterReports[0].createdAt}
        />
      </Line>
      {afterReports
        .filter(({ body }) => body)
        .map(({ id, body }) => (
          <Text key={id} selectable>
            {t('quality.quoted', { text: body })}
          </Text>
        ))}
    </Section>
  );
};
