import { Option, program } from 'commander';
import { explainingSetup } from '../../server/cli/setupProblems.js';
import { startServer } from '../support/server.js';
import prepareTemplate from '../support/template.js';
import { SABOTAGE } from './sabotage.js';
import { simulate } from './simulate.js';

const WRITES_PER_COMPANY = 1000;

const options = program
  .option('--seed <number>', 'the first seed', Number, 1)
  .option('--operations <number>', 'how many writes to save', Number, 100_000)
  .addOption(
    new Option('--without <safeguard>', 'to see it fail').choices(
      Object.keys(SABOTAGE),
    ),
  )
  .parse()
  .opts();

await explainingSetup(async () => {
  const dropDatabases = await prepareTemplate();
  const server = await startServer();
  const sabotage = SABOTAGE[options.without];
  await sabotage?.database?.(server.pool);
  try {
    for (
      let { seed, operations: left } = options;
      left > 0;
      seed++, left -= WRITES_PER_COMPANY
    ) {
      const operations = Math.min(left, WRITES_PER_COMPANY);
      process.stdout.write(`Seed ${seed}: `);
      console.log(await simulate(server, { seed, operations, sabotage }));
    }
  } finally {
    await server.stop();
    await dropDatabases();
  }
});
