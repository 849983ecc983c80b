import { createDeduplicator } from '@tidyround/domain/text/deduplicator';
import { fold } from '@tidyround/domain/text/search';
import { byName } from '@tidyround/domain/text/sorting';
import { getMonthPeriod } from '@tidyround/domain/time/months';
import { translatorFor } from '@tidyround/domain/translations/translator';
import { toPathSegment } from '../fileNames.js';
import { streamZip } from '../zip.js';
import { loadClientScope } from './loadSiteRecords.js';
import { loadSiteSummary } from './loadSiteSummary.js';
import { buildSitePdf } from './sitePdf.js';

const hasContent = ({ visits, extraJobs, complaints, checks, reports }) =>
  [visits, extraJobs, complaints, checks, reports].some(
    items => items.length > 0,
  );

/** Returns a function from a site to its path. Spellings of one client share a directory. */
const createPathBuilder = (month, t) => {
  const directories = new Map();
  const deduplicatePath = createDeduplicator(path => path.toLowerCase());
  return ({ name, clientName }) => {
    const directory = toPathSegment(clientName || t('clientReports.noClient'));
    const key = fold(directory);
    if (!directories.has(key)) directories.set(key, directory);
    const path = `${directories.get(key)}/${toPathSegment(name)} ${month}`;
    return `${deduplicatePath(path)}.pdf`;
  };
};

async function* generateSitePdfs(context, scope, buildPath) {
  const { store, photoStore, signal, reportProgress } = context;
  const sites = await store.read(scope.caller, ({ findRecords }) =>
    findRecords('sites', {}),
  );
  for (const [index, site] of byName(sites).entries()) {
    signal.throwIfAborted();
    reportProgress({ done: index, total: sites.length });
    const summary = await store.read(scope.caller, reader =>
      loadSiteSummary(reader, { ...scope, siteId: site.id }),
    );
    if (!site.active && !hasContent(summary)) continue;
    const { content } = await buildSitePdf(summary, scope, photoStore);
    yield { path: buildPath(site), content };
  }
  reportProgress({ done: sites.length, total: sites.length });
}

export default async (context, { caller, query: { month } }) => {
  const t = translatorFor(caller.actor.locale);
  const scope = await loadClientScope(context, caller, getMonthPeriod(month));
  const files = generateSitePdfs(context, scope, createPathBuilder(month, t));
  return {
    fileName: `${t('clientReports.zipTitle', { month })}.zip`,
    content: streamZip(files),
  };
};
