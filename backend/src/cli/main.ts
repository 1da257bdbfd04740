#!/usr/bin/env node
import { Command } from 'commander';
import { buildMapCommand } from './build-map.command.ts';
import { finishRestoreCommand } from './finish-restore.command.ts';
import { openapiCommand } from './openapi.command.ts';
import { planCommand } from './plan.command.ts';
import { reportsCommand } from './reports.command.ts';

// A command imports what it needs inside its action, so that the others start quickly.
const program = new Command('sulear')
  .description('Operator commands of the Sulear API')
  .hook('preSubcommand', async () => {
    const { readComposeValues } = await import('../settings/compose.ts');
    Object.assign(process.env, readComposeValues(process.env));
  })
  .addCommand(buildMapCommand)
  .addCommand(planCommand)
  .addCommand(reportsCommand)
  .addCommand(finishRestoreCommand)
  .addCommand(openapiCommand);

try {
  await program.parseAsync();
} catch (error) {
  program.error(error instanceof Error ? error.message : String(error));
}
