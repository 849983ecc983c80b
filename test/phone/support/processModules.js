// transformer.cjs compiles each module that holds a process's state to a factory, so that
// a launch can evaluate it again. The screens and React Native stay loaded.

let instances = new Map();

export const resetProcessModules = () => {
  instances = new Map();
};

/** Returns the current process's exports of `required`, which `require` returned. */
export const instantiateModule = (required, registry = instances) => {
  if (!Object.hasOwn(required, 'processFactory')) return required;
  if (!registry.has(required)) {
    const module = { exports: {} };
    registry.set(required, module);
    required.processFactory(module, module.exports, name =>
      instantiateModule(required.require(name), registry),
    );
  }
  return registry.get(required).exports;
};
