import { readFileSync } from 'node:fs';
import { z } from 'zod';

// Gradle and Xcode run this in each release build, with the path of app.json.

const [settingsPath] = process.argv.slice(2);
const { privacyPolicyUrl } = JSON.parse(readFileSync(settingsPath));

if (!z.url({ protocol: /^https$/ }).safeParse(privacyPolicyUrl).success) {
  // Xcode lists a line that starts with "error:" among the build's issues.
  console.error(
    `error: Set privacyPolicyUrl in ${settingsPath} to an https:// address. Both stores require a link to the privacy policy inside the app.`,
  );
  process.exitCode = 1;
}
