import { Refusal } from '@tidyround/domain/records/refusal';
import { isComplaint } from '@tidyround/domain/requests/requests';
import { isShared } from '@tidyround/domain/sharing/content';
import { translatorFor } from '@tidyround/domain/translations/translator';
import { loadLetterhead } from '../letterhead.js';
import { createPdf, finishPdf } from '../pdf.js';
import { drawInternalNotice, drawTitle } from '../pdfBlocks.js';
import { drawComplaint } from './drawComplaint.js';
import { loadClientComplaint } from './loadComplaints.js';

/** All that a complaint's PDF may print. */
const loadComplaintProof = async (reader, id, scope) => {
  const request = await reader.getRecord('requests', id);
  if (!request || !isComplaint(request)) throw new Refusal('not_found');

  return {
    isForClient: isShared(request),
    letterhead: await loadLetterhead(reader, request.orgId),
    site: await reader.getRecord('sites', request.siteId),
    complaint: await loadClientComplaint(reader, request, scope),
  };
};

export default async ({ store, clock, photoStore }, { caller, params }) => {
  const {
    actor: { locale },
    timeZone,
  } = caller;
  const { isForClient, letterhead, site, complaint } = await store.read(
    caller,
    reader =>
      loadComplaintProof(reader, params.id, { now: clock.now(), timeZone }),
  );
  const kind = translatorFor(locale)('requests.types.complaint');
  const pdf = createPdf({
    title: `${kind} – ${site.name}`,
    ...letterhead,
    locale,
  });

  if (!isForClient) drawInternalNotice(pdf);
  const subtitle = [site.clientName, site.addressText]
    .filter(Boolean)
    .join(' · ');
  drawTitle(pdf, { kind, title: site.name, subtitle });
  await drawComplaint(pdf, complaint, { photoStore, timeZone, size: 'full' });
  return finishPdf(pdf);
};
