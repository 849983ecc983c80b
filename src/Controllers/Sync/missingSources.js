import { getCommand } from '@tidyround/domain/commands/registry';
import { findDependents } from '../../Redux/writeDependencies.js';

const isRefusedOnlyForSources = ({ command, error }) => {
  const problems = Object.entries(error.fields ?? {});
  const sourceLinks = getCommand(command)?.sourceLinks ?? [];
  return (
    problems.length > 0 &&
    problems.every(
      ([name, code]) => sourceLinks.includes(name) && code === 'unknown',
    )
  );
};

const clearRefusedFields = write => {
  const body = { ...write.body };
  for (const name of Object.keys(write.error.fields)) body[name] = null;
  return { ...write, body };
};

/**
 * Returns those of `refusedWrites` to send again: a creation whose source, such as a
 * rework's incident, was withdrawn or became unreadable, now without that link, and the
 * writes that depend on it. They keep their positions, and take keys from `createKey`.
 */
export const buildRetriesWithoutSources = (refusedWrites, createKey) => {
  const unlinkedWrites = refusedWrites
    .filter(isRefusedOnlyForSources)
    .map(clearRefusedFields);
  const writesById = new Map(unlinkedWrites.map(write => [write.id, write]));
  // A dependent keeps its link, since its source is created by the retry.
  for (const write of unlinkedWrites) {
    for (const dependent of findDependents(write, refusedWrites)) {
      writesById.set(dependent.id, dependent);
    }
  }
  return [...writesById.values()].map(({ error, current, ...write }) => ({
    ...write,
    key: createKey(),
    state: 'waiting',
  }));
};
