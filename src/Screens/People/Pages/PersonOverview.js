import {
  CardColumn,
  CardColumns,
} from '../../../Controls/RecordPage/CardColumns.js';
import { AvailabilityCard } from '../../Handover/AvailabilityCard.js';
import { LeavingCard } from '../../Handover/LeavingCard.js';
import { RecentScoresCard } from '../../Quality/Controls/RecentScoresCard.js';
import { AbsencesCard } from '../Cards/AbsencesCard.js';
import { AppointmentsCard } from '../Cards/AppointmentsCard.js';
import { WeekCard } from '../Cards/WeekCard.js';
import { PersonFigures } from './PersonFigures.js';

export const PersonOverview = ({ user }) => (
  <>
    <PersonFigures user={user} />
    <CardColumns>
      <CardColumn>
        <WeekCard user={user} />
      </CardColumn>
      <CardColumn>
        <AbsencesCard user={user} />
        <AvailabilityCard user={user} />
        <LeavingCard user={user} />
        <AppointmentsCard user={user} />
      </CardColumn>
    </CardColumns>
    <RecentScoresCard agentId={user.id} />
  </>
);
