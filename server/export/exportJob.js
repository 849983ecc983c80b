import { dateAt } from '@tidyround/domain/time/zone';
import { translatorFor } from '@tidyround/domain/translations/translator';
import { streamZip } from '../documents/zip.js';
import { generateImportableFiles } from './importableFiles.js';
import { generatePhotoFiles } from './photoFiles.js';
import { generateRecordFiles } from './recordFiles.js';

async function* generateFiles(context, caller, t) {
  yield* generateImportableFiles(context, caller, t);
  yield* generateRecordFiles(context, caller);
  yield* generatePhotoFiles(context, caller, t);
}

export default (context, { caller }) => {
  const t = translatorFor(caller.actor.locale);
  const date = dateAt(context.clock.now(), caller.timeZone);
  return {
    fileName: `Tidyround ${date}.zip`,
    content: streamZip(generateFiles(context, caller, t)),
  };
};
