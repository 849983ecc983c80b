import { useTranslation } from '../../../Context/Language.js';
import { Section } from '../../../Controls/Card.js';
import { Text } from '../../../Controls/Text.js';
import { useRecord } from '../../../Hooks/useRecords.js';

/** Draws nothing when the site has none, or they are not this person's to read. */
export const SiteInstructions = ({ siteId }) => {
  const { t } = useTranslation();
  const instructions = useRecord('site-instructions', siteId);
  if (!instructions?.text) return null;
  return (
    <Section icon="key-outline" title={t('planning.instructions')}>
      <Text selectable>{instructions.text}</Text>
    </Section>
  );
};
