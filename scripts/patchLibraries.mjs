import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';

// A server's install has neither the phone's libraries nor the tool that patches them.
if (existsSync('node_modules/patch-package')) {
  execSync('patch-package --error-on-fail', { stdio: 'inherit' });
}
