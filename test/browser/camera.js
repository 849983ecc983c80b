import { tmpdir } from 'node:os';
import path from 'node:path';

/** Chromium reads this file each time a page opens the camera. */
export const VIDEO_PATH = path.join(
  tmpdir(),
  `tidyround-camera-${process.pid}.mjpeg`,
);

export const FAKE_CAMERA_ARGS = [
  '--use-fake-device-for-media-stream',
  // The headless shell has no prompt, and refuses the camera without this.
  '--use-fake-ui-for-media-stream',
  `--use-file-for-fake-video-capture=${VIDEO_PATH}`,
];
