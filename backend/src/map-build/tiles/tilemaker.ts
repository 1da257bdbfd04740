import { MapDataError } from '../map-data-error.ts';
import type { Report } from '../progress.ts';
import { runTool } from '../run-tool.ts';

export async function checkTilemaker(): Promise<void> {
  await runTool('tilemaker', ['--help']).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ENOENT'
      ? new MapDataError(
          'Making tiles needs tilemaker: run `apt install tilemaker`, or build it from ' +
            'https://github.com/systemed/tilemaker. Or set MAP_TILES to a ready .mbtiles file.',
        )
      : error;
  });
}

/** Runs tilemaker 2 or 3, and follows the counts that both print. */
export async function tilemaker(args: string[], report: Report): Promise<void> {
  let lacksNodes = false;
  let pass = 1;
  let lastShare = 0;

  function onLine(line: string): void {
    lacksNodes ||= /Could not find node|node \d+ missing/.test(line);
    const [, counted, done, total] = /(Block|writing tile) (\d+)(?:\/| of )(\d+)/.exec(line) ?? [];
    const share = Number(done) / Number(total);
    if (counted === 'Block') {
      // It reads the extract several times, and shows that only by starting its count again.
      pass += share < lastShare - 0.5 ? 1 : 0;
      lastShare = share;
      report(`reading the extract (pass ${pass})`, share);
    } else if (counted) {
      report('writing tiles', share);
    }
  }

  await runTool('tilemaker', args, { onLine }).catch(failure => {
    throw lacksNodes
      ? new Error('some of its ways lack nodes. Cut it with `osmium extract -s complete_ways`.')
      : failure;
  });
}
