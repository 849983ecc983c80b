import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { build } from 'vite';
import { findLeaks } from './releaseLeaks.mjs';

// Builds both release bundles and the browser app, and fails if one contains development code.

// The hermes-compiler package has no binary for Linux on Arm.
const HERMESC_PATHS = {
  'linux-x64': 'linux64-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'darwin-arm64': 'osx-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};
const HOST = `${process.platform}-${process.arch}`;

process.chdir(path.join(import.meta.dirname, '..'));

const runProgram = (program, ...args) =>
  execFileSync(program, args.flat(), {
    stdio: ['ignore', 'ignore', 'inherit'],
  });

const formatSize = byteCount => `${(byteCount / 1e6).toFixed(1)} MB`;

const buildPhoneBundle = platform => {
  const outputDirectory = `dist/${platform}`;
  const bundlePath = `${outputDirectory}/index.js`;
  const sourceMapPath = `${outputDirectory}/index.map`;
  mkdirSync(outputDirectory, { recursive: true });
  runProgram(
    process.execPath,
    ['node_modules/react-native/cli.js', 'bundle', '--entry-file', 'index.js'],
    ['--platform', platform, '--dev', 'false', '--minify', 'false'],
    ['--bundle-output', bundlePath, '--sourcemap-output', sourceMapPath],
    ['--assets-dest', outputDirectory, '--max-workers', '2'],
  );
  return {
    sources: JSON.parse(readFileSync(sourceMapPath)).sources,
    code: readFileSync(bundlePath, 'utf8'),
  };
};

const compileBytecode = platform => {
  if (!HERMESC_PATHS[HOST]) {
    console.warn(`${platform}: bytecode skipped, no hermesc for ${HOST}`);
    return;
  }
  const bytecodePath = `dist/${platform}/index.hbc`;
  runProgram(
    `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[HOST]}`,
    ['-O', '-w', '-emit-binary'],
    ['-out', bytecodePath, `dist/${platform}/index.js`],
  );
  const { size } = statSync(bytecodePath);
  console.log(`${platform}: ${formatSize(size)} of Hermes bytecode`);
};

const buildBrowserApp = async () => {
  const { output } = await build({ logLevel: 'warn' });
  return {
    sources: output.flatMap(file => file.moduleIds ?? []),
    code: output.map(file => file.code ?? '').join('\n'),
  };
};

const checkBuild = (name, { sources, code }) => {
  const size = formatSize(Buffer.byteLength(code));
  console.log(`${name}: ${size} of JavaScript from ${sources.length} modules`);
  for (const leak of findLeaks({ sources, code })) {
    console.error(`${name}: the release build must not contain ${leak}`);
    process.exitCode = 1;
  }
};

for (const platform of ['android', 'ios']) {
  checkBuild(platform, buildPhoneBundle(platform));
  compileBytecode(platform);
}
checkBuild('browser', await buildBrowserApp());
