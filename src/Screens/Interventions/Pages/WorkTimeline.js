import { buildTimeline } from '@tidyround/domain/interventions/timeline';
import { formatMinutes } from '@tidyround/domain/translations/formats';
import { useTranslation } from '../../../Context/Language.js';
import { Section } from '../../../Controls/Card.js';
import { joinLabels } from '../../../Controls/Text.js';
import { Timeline } from '../../../Controls/Timeline.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useRecords } from '../../../Hooks/useRecords.js';

const LOOKS = {
  created: { icon: 'plus', tone: 'brand' },
  start: { icon: 'play', tone: 'good' },
  pause: { icon: 'pause', tone: 'warning' },
  resume: { icon: 'play', tone: 'good' },
  stop: { icon: 'stop', tone: 'brand' },
  done: { icon: 'check', tone: 'good' },
  cancelled: { icon: 'cancel', tone: 'bad' },
};

export const WorkTimeline = ({ intervention, times }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const records = useRecords();
  const events = buildTimeline(intervention, times);

  const timeOf = at => {
    const date = format.dateOf(at);
    return date === intervention.date
      ? format.time(at)
      : `${format.date(date, 'dayShort')} ${format.time(at)}`;
  };
  const isSolo = new Set(events.map(({ userId }) => userId)).size === 1;
  const entries = events.map(({ kind, at, userId, pausedMin }, index) => ({
    id: index,
    ...LOOKS[kind],
    title: t(`interventions.events.${kind}`),
    detail: joinLabels(
      (index === 0 || !isSolo) && records.get('users', userId)?.displayName,
      pausedMin >= 1 && formatMinutes(pausedMin),
    ),
    time: timeOf(at),
  }));

  return (
    <Section icon="timeline-clock-outline" title={t('interventions.timeline')}>
      <Timeline entries={entries} />
    </Section>
  );
};
