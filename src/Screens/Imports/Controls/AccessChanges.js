import { useTranslation } from '../../../Context/Language.js';
import { Section } from '../../../Controls/Card.js';
import { ShowMore } from '../../../Controls/Lists/ShowMore.js';
import { Text } from '../../../Controls/Text.js';

const FIRST_CHANGE_COUNT = 8;

export const AccessChanges = ({ rows }) => {
  const { t } = useTranslation();
  const changes = rows.flatMap(({ accessChanges = [] }) => accessChanges);
  if (changes.length === 0) return null;
  return (
    <Section
      icon="shield-account-outline"
      title={t('imports.accessTitle')}
      aside={String(changes.length)}
    >
      <ShowMore
        first={FIRST_CHANGE_COUNT}
        items={changes.map((change, id) => ({ ...change, id }))}
        renderItem={({ code, name, team }) => (
          <Text tone={code === 'loses_team' ? 'warning' : undefined}>
            {t(`imports.access.${code}`, { name, team })}
          </Text>
        )}
      />
    </Section>
  );
};
