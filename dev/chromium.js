import { existsSync } from 'node:fs';
import path from 'node:path';
import { SetupProblem } from '../server/cli/setupProblems.js';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

const HEADLESS_SHELL_NAMES = [
  'chromium-headless-shell',
  'chrome-headless-shell',
];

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

const listCandidatePaths = names =>
  names.flatMap(name =>
    process.env.PATH.split(path.delimiter).map(directory =>
      path.join(directory, name),
    ),
  );

/**
 * Playwright's options for the Chromium that is already on this machine. The headless
 * shell is the same engine without a browser's interface, and takes less CPU.
 */
export const launchOptions = ({
  extraArgs = [],
  prefersHeadlessShell,
} = {}) => {
  const { CHROMIUM_PATH } = process.env;
  const names = prefersHeadlessShell
    ? [...HEADLESS_SHELL_NAMES, ...NAMES]
    : NAMES;
  const candidatePaths = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : listCandidatePaths(names);
  const executablePath = candidatePaths.find(existsSync);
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
