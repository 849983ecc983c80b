import {
  getTotalMs,
  roundToMinutes,
} from '@tidyround/domain/interventions/intervals';
import { getPresence } from '@tidyround/domain/presence/presence';
import { formatMinutes } from '@tidyround/domain/translations/formats';
import { Fragment } from 'react';
import { useTranslation } from '../../../Context/Language.js';
import { Section } from '../../../Controls/Card.js';
import { Divider, Line } from '../../../Controls/Layout.js';
import { Note } from '../../../Controls/Note.js';
import { PersonRow } from '../../../Controls/PersonRow.js';
import { Text } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useLookup, useRecord } from '../../../Hooks/useRecords.js';
import {
  CorrectButton,
  ReviewButtons,
  useCorrection,
} from '../../Hours/Controls/Correction.js';
import { Flags } from '../../Hours/Controls/Flags.js';
import { useClockWording } from '../../Hours/wording.js';
import { PresenceChip } from '../../Presence/PresenceChip.js';

/** Why the counted time differs from the tapped time, and who reviewed it. */
const TimeNotes = ({ workTime, entry }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const getUser = useLookup('users');
  const { corrections, review, excludedIntervals } = workTime;
  const excludedMin = roundToMinutes(getTotalMs(excludedIntervals));
  const isAccepted =
    review && !entry.needsReview && review.at !== entry.correction?.at;
  const formatSignature = ({ by, at }) => ({
    name: getUser(by)?.displayName,
    when: format.dayAndTime(at),
  });

  return (
    <>
      {excludedMin > 0 && (
        <Note icon="call-split">
          {t('interventions.countedElsewhere', {
            time: formatMinutes(excludedMin, t),
          })}
        </Note>
      )}
      {/* A colleague receives corrections without their reason. */}
      {corrections
        .filter(({ reason }) => reason)
        .map(correction => (
          <Note key={correction.id} icon="pencil-outline">
            {t('hours.correctionNote', {
              recorded: formatMinutes(entry.recordedMin, t),
              corrected: formatMinutes(correction.workedMin, t),
              reason: correction.reason,
              ...formatSignature(correction),
            })}
          </Note>
        ))}
      {isAccepted && (
        <Note tone="good">
          {t('interventions.acceptedBy', formatSignature(review))}
        </Note>
      )}
    </>
  );
};

const Member = ({ workTime, entry, hasBegun, correction }) => {
  const { t } = useTranslation();
  const formatClock = useClockWording();
  const presence = getPresence(workTime);
  // Without a label, "Declared" would be true of every entry.
  const hasLabel = useRecord('sites', workTime.siteId)?.hasCode;
  const showsPresence = presence === 'declared' ? hasLabel : presence !== null;
  return (
    <>
      <PersonRow
        userId={entry.userId}
        subtitle={entry.startedAt ? formatClock(entry) : t('hours.noTime')}
        aside={
          hasBegun && (
            <Text variant="title">{formatMinutes(entry.workedMin, t)}</Text>
          )
        }
        action={
          hasBegun &&
          !entry.needsReview && (
            <CorrectButton entry={entry} onPress={correction.open} />
          )
        }
      />
      {(showsPresence || entry.flags.length > 0) && (
        <Line wrap gap={6}>
          {showsPresence && <PresenceChip presence={presence} />}
          <Flags entry={entry} />
        </Line>
      )}
      <TimeNotes workTime={workTime} entry={entry} />
      {entry.needsReview && (
        <ReviewButtons fill entry={entry} correction={correction} />
      )}
    </>
  );
};

export const CrewTime = ({ intervention, crewTimes }) => {
  const { t } = useTranslation();
  const correction = useCorrection();
  return (
    <Section icon="account-clock-outline" title={t('interventions.crewTime')}>
      {crewTimes.map(({ workTime, entry }, index) => (
        <Fragment key={workTime.id}>
          {index > 0 && <Divider />}
          <Member
            workTime={workTime}
            entry={entry}
            hasBegun={
              intervention.status !== 'planned' || Boolean(entry.correction)
            }
            correction={correction}
          />
        </Fragment>
      ))}
      {correction.sheet}
    </Section>
  );
};
