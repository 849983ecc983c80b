import isEqual from 'fast-deep-equal';
import { z } from 'zod';
import { isClosed } from '../interventions/interventions.js';
import { isLead, isManager, reaches } from '../people/roles.js';
import { requiredText, setOf, someOf, text, uuid } from '../records/fields.js';
import { mergeEdit, mergeSet } from '../records/mergeEdit.js';
import { refuseFields } from '../records/refusal.js';
import { LANGUAGES } from '../translations/languages.js';
import { getInstructionText } from './instructionReading.js';
import { findDueUserIds, getAssignedIds } from './siteCrew.js';
import { isRepeating } from './visits.js';

export const INSTRUCTIONS_LENGTH = 2000;

export const INSTRUCTIONS_PHOTO_LIMIT = 5;

const listSiteInstructions = ({ siteId }, records) => [
  records.get('site-instructions', siteId),
];

const isAssignedAdHoc = intervention =>
  intervention.adHoc && getAssignedIds(intervention).length > 0;

const endsOneDayWork = (intervention, records) => {
  if (!isClosed(intervention)) return false;
  const assignment = records.get('assignments', intervention.assignmentId);
  return Boolean(assignment) && !isRepeating(assignment);
};

const findAffectedByWork = (intervention, records) =>
  isAssignedAdHoc(intervention) || endsOneDayWork(intervention, records)
    ? listSiteInstructions(intervention, records)
    : [];

/** Door codes and the like. A site has one such record, under the site's own id. */
export const siteInstructions = {
  name: 'site-instructions',
  readers: 'leads',
  sets: ['photoIds'],
  audience: ({ siteId }, records, today) =>
    findDueUserIds(records, siteId, today),
  audienceDependencies: {
    assignments: listSiteInstructions,
    interventions: findAffectedByWork,
    'work-times': ({ interventionId }, records) => {
      const intervention = records.get('interventions', interventionId);
      return intervention ? findAffectedByWork(intervention, records) : [];
    },
    // An upload gives the photo today's audience, and the two must not differ.
    photos: ({ ownerType, ownerId }, records) =>
      ownerType === 'instructions'
        ? listSiteInstructions({ siteId: ownerId }, records)
        : [],
  },
};

const hasDistinctLanguages = translations =>
  new Set(translations.map(({ language }) => language)).size ===
  translations.length;

const fields = {
  text: text(INSTRUCTIONS_LENGTH),
  photoIds: setOf(uuid, { max: INSTRUCTIONS_PHOTO_LIMIT }).optional(),
  translations: z
    .array(
      z.object({
        language: z.enum(LANGUAGES),
        text: requiredText(INSTRUCTIONS_LENGTH),
        original: text(INSTRUCTIONS_LENGTH).optional(),
      }),
    )
    .max(LANGUAGES.length)
    .refine(hasDistinctLanguages, 'repeated')
    .optional(),
};

// `map` rather than `some`, so that the server fetches every user in one round.
const canEditInstructions = ({ records, actor, record, input, today }) =>
  isManager(actor) ||
  (isLead(actor) &&
    findDueUserIds(records, (record ?? input).siteId, today)
      .map(userId => reaches(records, actor, userId))
      .includes(true));

// Without an explicit `original`, only a retyped translation counts as up to date.
const addOriginal = (translation, stored, currentText) => {
  const unchanged = stored.translations.find(
    each =>
      each.language === translation.language && each.text === translation.text,
  );
  return { original: unchanged?.original ?? currentText, ...translation };
};

const applyInput = (stored, input) => {
  const edited = { ...stored, ...input };
  refuseFields({
    text: !edited.text && edited.translations.length > 0 && 'required',
    photoIds: edited.photoIds.length > INSTRUCTIONS_PHOTO_LIMIT && 'too_many',
  });
  const translations = edited.translations.map(translation =>
    addOriginal(translation, stored, edited.text),
  );
  return { ...edited, translations };
};

const getReaderContent = (instructions, language) => [
  getInstructionText(instructions, language).text,
  instructions.photoIds,
];

/** Returns the `revised` record, and `notices` for those in whose language it differs. */
const reviseInstructions = (stored, input, { today }) => {
  const { id } = stored;
  const edited = applyInput(stored, input);
  const isChangedFor = language =>
    !isEqual(
      getReaderContent(stored, language),
      getReaderContent(edited, language),
    );
  const revision = stored.revision + (LANGUAGES.some(isChangedFor) ? 1 : 0);
  const notice = {
    findRecipientIds: records =>
      findDueUserIds(records, id, today).filter(userId =>
        isChangedFor(records.get('users', userId)?.locale),
      ),
    code: 'assignment.instructionsChanged',
    summaryCode: 'assignment.severalInstructions',
    bulk: true,
    params: { siteId: id },
    target: ['site-instructions', id],
  };
  return { revised: { ...edited, revision }, notices: [notice] };
};

export const createSiteInstructions = {
  name: 'createSiteInstructions',
  method: 'POST',
  entity: 'site-instructions',
  schema: z.object({ siteId: uuid, ...fields }),
  allows: canEditInstructions,
  apply: context => {
    const { records, input, time, today } = context;
    const { siteId: id, photoIds = [], translations = [] } = input;
    const record = records.get('site-instructions', id);
    refuseFields({ siteId: !records.get('sites', id) && 'unknown' });

    // Two leads may each write a site's first instructions: the later text wins, and all photos stay.
    const texts = {
      text: input.text,
      ...(translations.length > 0 && { translations }),
    };
    if (record) mergeEdit({ record, input: texts, time });
    const stored = record ?? {
      id,
      siteId: id,
      text: '',
      photoIds: [],
      translations: [],
      revision: 0,
    };
    const { revised, notices } = reviseInstructions(
      stored,
      { ...texts, photoIds: mergeSet(stored.photoIds, [], photoIds) },
      context,
    );
    // Instructions that precede all work at the site are a change for nobody.
    const isInitial =
      !record && findDueUserIds(records, id, today).length === 0;
    const saved = isInitial ? { ...revised, revision: 0 } : revised;
    return { id, save: { 'site-instructions': [saved] }, notices };
  },
};

export const editSiteInstructions = {
  name: 'editSiteInstructions',
  method: 'PATCH',
  entity: 'site-instructions',
  schema: someOf(fields),
  allows: canEditInstructions,
  apply: context => {
    const { record, input } = context;
    const { revised, notices } = reviseInstructions(record, input, context);
    return { save: { 'site-instructions': [revised] }, notices };
  },
};
