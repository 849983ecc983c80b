import { DURABILITY } from '@tidyround/domain/commands/durability';
import { inferCommandName } from '@tidyround/domain/commands/inferCommandName';
import { commands } from '@tidyround/domain/commands/registry';
import { resolveCommand } from '@tidyround/domain/commands/routing';
import { buildWrite } from '@tidyround/domain/records/write';
import { expect, test } from 'vitest';

const modules = import.meta.glob(
  ['../../domain/*/*.js', '!**/translations/**'],
  { eager: true },
);

test('each command is exported under its name', () => {
  const misnamed = commands.filter(
    command =>
      !Object.values(modules).some(module => module[command.name] === command),
  );

  expect(misnamed).toEqual([]);
});

test('no two commands share a name', () => {
  const names = commands.map(({ name }) => name);

  expect([...new Set(names)]).toEqual(names);
});

test('every command says in DURABILITY whether it is resent after a restore', () => {
  const names = commands.map(({ name }) => name);

  expect(Object.keys(DURABILITY).sort()).toEqual(names.sort());
});

test('every route has a command for a write that names none', () => {
  for (const command of commands) {
    const { method, path, body } = buildWrite(command, 'id', {});
    const name = inferCommandName({ method, path, body });

    expect(resolveCommand({ command: name, method, path }).command.entity).toBe(
      command.entity,
    );
  }
});
