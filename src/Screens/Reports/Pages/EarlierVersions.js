import { useTranslation } from '../../../Context/Language.js';
import { Section } from '../../../Controls/Card.js';
import { Timeline } from '../../../Controls/Timeline.js';
import { useFormat } from '../../../Hooks/useFormat.js';

export const EarlierVersions = ({ history }) => {
  const { t } = useTranslation();
  const format = useFormat();
  if (history.length === 0) return null;

  const entries = history.map(({ at, title, body, photoCount }, index) => ({
    id: index,
    icon: 'pencil-outline',
    tone: 'muted',
    title,
    detail: photoCount > 0 && t('sync.photoCount', { count: photoCount }),
    time: t('reports.replacedAt', { when: format.dayAndTime(at) }),
    text: body,
  }));
  return (
    <Section icon="history" title={t('reports.earlierVersions')}>
      <Timeline entries={entries.reverse()} />
    </Section>
  );
};
