import { existsSync } from 'node:fs';
import path from 'node:path';
import { SetupProblem } from '../server/cli/setupProblems.js';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

const DISABLED_FEATURES = [
  // These start extra renderers for each window, at over a second of CPU.
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'WebUIOmniboxPopup',
  'WebUIReloadButton',
  // The flag replaces Playwright's own list, from which these are needed.
  'DestroyProfileOnBrowserClose',
  'DialMediaRouteProvider',
  'GlobalMediaControls',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'OptimizationHints',
  'PaintHolding',
  'Translate',
];

/** Playwright's options for the Chromium that is already on this machine. */
export const launchOptions = (extraArgs = []) => {
  const { CHROMIUM_PATH, PATH } = process.env;
  const onPath = PATH.split(path.delimiter).flatMap(folder =>
    NAMES.map(name => path.join(folder, name)),
  );
  const executablePath = (CHROMIUM_PATH ? [CHROMIUM_PATH] : onPath).find(
    existsSync,
  );
  if (!executablePath) {
    throw new SetupProblem(
      'Chromium was not found: install it, or set CHROMIUM_PATH to your Chromium or Chrome.',
    );
  }
  return {
    executablePath,
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-gpu',
      '--disable-sync',
      `--disable-features=${DISABLED_FEATURES}`,
      ...extraArgs,
    ],
  };
};
