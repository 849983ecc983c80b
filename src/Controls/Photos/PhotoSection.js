import { useTranslation } from '../../Context/Language.js';
import { Section } from '../Card.js';
import { PhotoGrid } from './PhotoGrid.js';

/** A record's photos under their count, or nothing when it has none. */
export const PhotoSection = ({ ids }) => {
  const { t } = useTranslation();
  if (ids.length === 0) return null;
  return (
    <Section
      icon="camera-outline"
      title={t('fieldNames.photoIds')}
      aside={String(ids.length)}
    >
      <PhotoGrid ids={ids} />
    </Section>
  );
};
