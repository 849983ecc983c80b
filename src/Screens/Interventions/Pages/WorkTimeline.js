import { buildTimeline } from '@tidyround/domain/interventions/timeline';
import { formatMinutes } from '@tidyround/domain/translations/formats';
import { useTranslation } from '../../../Context/Language.js';
import { Section } from '../../../Controls/Card.js';
import { joinLabels } from '../../../Controls/Text.js';
import { Timeline } from '../../../Controls/Timeline.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useLookup } from '../../../Hooks/useRecords.js';

const LOOKS = {
  created: { icon: 'plus', tone: 'brand' },
  start: { icon: 'play', tone: 'good' },
  pause: { icon: 'pause', tone: 'warning' },
  resume: { icon: 'play', tone: 'good' },
  stop: { icon: 'stop', tone: 'brand' },
  done: { icon: 'check', tone: 'good' },
  cancelled: { icon: 'cancel', tone: 'bad' },
};

export const WorkTimeline = ({ intervention, workTimes }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const getUser = useLookup('users');
  const events = buildTimeline(intervention, workTimes);

  const formatTime = at => {
    const date = format.dateOf(at);
    return date === intervention.date
      ? format.time(at)
      : `${format.date(date, 'dayShort')} ${format.time(at)}`;
  };
  const isSolo = new Set(events.map(({ userId }) => userId)).size === 1;
  const entries = events.map(({ id, kind, at, userId, pausedMin }, index) => ({
    id: index,
    ...LOOKS[kind],
    title: t(`interventions.events.${kind}`),
    detail: joinLabels(
      (index === 0 || !isSolo) && getUser(userId)?.displayName,
      pausedMin >= 1 && formatMinutes(pausedMin, t),
    ),
    time: formatTime(at),
    text: intervention.history.find(entry => entry.id === id)?.cancelReason,
  }));

  return (
    <Section icon="timeline-clock-outline" title={t('interventions.timeline')}>
      <Timeline entries={entries} />
    </Section>
  );
};
