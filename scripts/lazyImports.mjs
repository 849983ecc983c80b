import { normalizePath, parseSync, transformWithOxc } from 'vite';

const isOwnModule = ({ value }) => /^(\.|@tidyround\/)/.test(value);

const hasOnlyNamedImports = entries =>
  entries.length > 0 &&
  entries.every(({ importName }) => importName.kind === 'Name');

/** Rewrites `import { a } from './m.js'` to a loader of m.js, and each `a` to `load().a`. */
const deferImports = (code, id) => {
  const { staticImports, staticExports } = parseSync(id, code).module;
  const hasReExports = staticExports.some(({ entries }) =>
    entries.some(({ moduleRequest }) => moduleRequest),
  );
  if (hasReExports) return undefined;

  const imports = staticImports.filter(
    ({ moduleRequest, entries }) =>
      isOwnModule(moduleRequest) && hasOnlyNamedImports(entries),
  );
  const define = {};
  let lazyCode = code;
  for (const { start, end, moduleRequest, entries } of imports.reverse()) {
    const [cache, load] = [`__exports${start}`, `__load${start}`];
    const loader = `var ${cache}, ${load} = () => (${cache} ??= { ...require('${moduleRequest.value}') });`;
    lazyCode = lazyCode.slice(0, start) + loader + lazyCode.slice(end);
    for (const { localName, importName } of entries) {
      define[localName.value] = `${load}().${importName.name}`;
    }
  }
  return transformWithOxc(lazyCode, id, { define });
};

/**
 * A Vite plugin that does for the browser what Metro's inline requires do for
 * phones: a module of src/ or domain/ is evaluated when one of its exports is
 * first used. It stays in the same script, so it is there offline.
 */
export const lazyImports = root => ({
  name: 'lazy-imports',
  apply: 'build',
  transform: {
    filter: { id: `${normalizePath(root)}/{src,domain}/**/*.js` },
    handler: deferImports,
  },
});
