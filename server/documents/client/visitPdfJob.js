import { isRework } from '@tidyround/domain/interventions/interventions';
import { photoIdsOf } from '@tidyround/domain/photos/attachments';
import { Refusal } from '@tidyround/domain/records/refusal';
import { isAwaitingConfirmation } from '@tidyround/domain/sharing/clientWork';
import { getSectorName } from '@tidyround/domain/sites/sectorNames';
import { timeAt } from '@tidyround/domain/time/zone';
import { loadLetterhead } from '../letterhead.js';
import { loadClientScope } from './loadSiteRecords.js';
import {
  loadClientWork,
  loadSharedReports,
  loadUploadedPhotos,
} from './loadWork.js';
import { buildVisitPdf } from './visitPdf.js';

const addPlannedSlot = (work, intervention, scope) => {
  const { plannedStart, plannedEnd, agentIds } = intervention;
  const start = timeAt(plannedStart, scope.timeZone);
  const end = timeAt(plannedEnd, scope.timeZone);
  const visit = { ...work, start, end };
  return isAwaitingConfirmation({ ...visit, agentIds }, scope)
    ? { ...visit, outcome: 'awaiting' }
    : visit;
};

/** All that the proof of a visit may print. */
const loadVisitProof = async (reader, id, scope) => {
  const { getRecord } = reader;
  const intervention = await getRecord('interventions', id);
  if (!intervention) throw new Refusal('not_found');

  const { orgId, siteId, sectorId, adHoc } = intervention;
  const { name, addressText, clientName } = await getRecord('sites', siteId);
  const sector = await getRecord('sectors', sectorId);
  const [work] = await loadClientWork(reader, [intervention], scope.now);
  const reports = await loadSharedReports(reader, [intervention]);
  return {
    letterhead: await loadLetterhead(reader, orgId),
    site: { name, addressText, clientName },
    sectorName: getSectorName(sector, scope.caller.actor.locale),
    isRework: isRework(intervention),
    work: adHoc ? work : addPlannedSlot(work, intervention, scope),
    reportTitles: reports.map(({ title }) => title),
    photos: await loadUploadedPhotos(reader, reports.flatMap(photoIdsOf)),
  };
};

export default async (context, { caller, params }) => {
  const scope = await loadClientScope(context, caller);
  const proof = await context.store.read(caller, reader =>
    loadVisitProof(reader, params.id, scope),
  );
  return buildVisitPdf(proof, caller, context.photoStore);
};
