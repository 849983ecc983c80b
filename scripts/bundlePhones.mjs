// Makes each phone's release bundle and the browser build, and checks what is in them.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { build } from 'vite';
import { leaksIn } from './releaseLeaks.mjs';

const HERMESC = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
}[process.platform];

process.chdir(path.join(import.meta.dirname, '..'));

const run = (program, ...args) =>
  execFileSync(program, args.flat(), {
    stdio: ['ignore', 'ignore', 'inherit'],
  });

const bundlePhone = platform => {
  const folder = `dist/${platform}`;
  const [script, map, bytecode] = ['js', 'map', 'hbc'].map(
    extension => `${folder}/index.${extension}`,
  );
  mkdirSync(folder, { recursive: true });
  run(
    process.execPath,
    ['node_modules/react-native/cli.js', 'bundle', '--entry-file', 'index.js'],
    ['--platform', platform, '--dev', 'false', '--minify', 'false'],
    ['--bundle-output', script, '--sourcemap-output', map],
    ['--assets-dest', folder, '--max-workers', '2'],
  );
  run(
    `node_modules/hermes-compiler/hermesc/${HERMESC}`,
    ['-O', '-w', '-emit-binary'],
    ['-out', bytecode, script],
  );
  return {
    sources: JSON.parse(readFileSync(map)).sources,
    code: readFileSync(script, 'utf8'),
    bytes: statSync(bytecode).size,
  };
};

const buildBrowser = async () => {
  const { output } = await build({ logLevel: 'warn' });
  const code = output.map(file => file.code ?? '').join('\n');
  return {
    sources: output.flatMap(file => file.moduleIds ?? []),
    code,
    bytes: Buffer.byteLength(code),
  };
};

const BUILDS = {
  android: bundlePhone,
  ios: bundlePhone,
  browser: buildBrowser,
};

for (const [name, make] of Object.entries(BUILDS)) {
  const built = await make(name);
  const leaks = leaksIn(built);
  const size = `${(built.bytes / 1e6).toFixed(1)} MB`;
  console.log(`${name}: ${size} from ${built.sources.length} modules`);
  leaks.forEach(leak => console.error(`  A release must not hold ${leak}`));
  if (leaks.length > 0) process.exitCode = 1;
}
