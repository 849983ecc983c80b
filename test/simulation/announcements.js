import {
  createAnnouncement,
  endAnnouncement,
} from '@tidyround/domain/announcements/announcements';
import { acknowledgeAnnouncement } from '@tidyround/domain/announcements/reads';
import { markInstructionsRead } from '@tidyround/domain/planning/instructionReads';
import {
  createSiteInstructions,
  editSiteInstructions,
} from '@tidyround/domain/planning/siteInstructions';
import { buildPatch } from '@tidyround/domain/records/mergeEdit';
import { addDays } from '@tidyround/domain/time/dates';

export const ANNOUNCING_ACTIONS = [
  async ({ any, place, random, today, text, photos }) => [
    createAnnouncement,
    {
      text,
      until: addDays(today, random.between(0, 3)),
      siteId: random.chance(0.6) ? place.siteId : null,
      teamId: random.chance(0.4) ? any('teams')?.id : null,
      photoId: (await photos())[0],
    },
  ],
  ({ any }) => {
    const { id } = any('announcements') ?? {};
    return id && [endAnnouncement, { id, active: false }];
  },
  async ({ any, place: { siteId }, random, text, photos }) => {
    const record = any('site-instructions');
    if (!record) return [createSiteInstructions, { siteId, text }];
    const values = random.chance(0.5)
      ? { text, photoIds: [...record.photoIds, ...(await photos())] }
      : { translations: [{ language: 'fr', text, original: record.text }] };
    return [
      editSiteInstructions,
      { id: record.id, ...buildPatch(record, values) },
    ];
  },
];

export const READING_ACTIONS = [
  ({ any }) => {
    const { id } = any('announcements') ?? {};
    return id && [acknowledgeAnnouncement, { announcementId: id }];
  },
  ({ any }) => {
    const { siteId, revision } = any('site-instructions') ?? {};
    return siteId && [markInstructionsRead, { siteId, revision }];
  },
];
