import { existsSync } from 'node:fs';
import { Command } from 'commander';
import { withDatabase } from './with-database.ts';

export const finishRestoreCommand = new Command('finish-restore')
  .description(
    'After pg_restore: repeat the deletions made since the backup, and end every session',
  )
  .argument('[files...]', 'the deletions of every copy of the API (default: DELETIONS_FILE)')
  .option('--deletions-lost', 'go on without the files that are missing')
  .action(async (given: string[], { deletionsLost }: { deletionsLost?: boolean }) => {
    const { readSomeSettings } = await import('../settings/settings.ts');
    const { readDeletions } = await import('../deletions/deletions-file.ts');
    const { finishRestore } = await import('../deletions/finish-restore.ts');
    const { DELETIONS_FILE } = readSomeSettings(process.env, 'DELETIONS_FILE');
    const files = given.length > 0 ? given : [DELETIONS_FILE];
    const missing = files.find(file => !existsSync(file));
    if (missing && !deletionsLost) {
      throw new Error(
        `There is no file at ${missing}, so nothing was changed. Name a copy of it. If it is lost, add --deletions-lost: what was deleted since the backup then returns.`,
      );
    }
    const known = (await Promise.all(files.filter(existsSync).map(readDeletions))).flat();
    await withDatabase(async database => {
      const { deletions, sessions } = await finishRestore(database, known);
      console.log(
        `Deletions repeated: ${deletions} of ${known.length} on file. Sessions ended: ${sessions}.`,
      );
    });
  });
