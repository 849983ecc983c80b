import { launchOptions } from '../../dev/chromium.js';
import { explainingSetup } from '../../server/cli/setupProblems.js';
import prepareTemplate from './template.js';

await explainingSetup(async () => {
  launchOptions({ prefersHeadlessShell: true });
  const dropTemplate = await prepareTemplate();
  await dropTemplate();
});
