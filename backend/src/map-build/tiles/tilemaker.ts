import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { MapDataError } from '../map-data-error.ts';

const COMPLAINT_LENGTH = 1000;

function explain(complaint: string, signal: string | null): string {
  if (complaint.includes('Could not find node')) {
    return 'The extract has ways with missing nodes: cut it with `osmium extract -s complete_ways`.';
  }
  return signal === 'SIGKILL' ? 'It may have run out of memory.' : complaint.trim();
}

export async function tilemaker(...args: string[]): Promise<void> {
  const child = spawn('tilemaker', args, { stdio: ['ignore', 'ignore', 'pipe'] });
  let complaint = '';
  child.stderr.on('data', text => (complaint = (complaint + text).slice(-COMPLAINT_LENGTH)));
  const [code, signal] = await once(child, 'close').catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ENOENT'
      ? new MapDataError(
          'Making tiles needs tilemaker: run `apt install tilemaker`, or build it from ' +
            'https://github.com/systemed/tilemaker. Or set MAP_TILES to a ready .mbtiles file.',
        )
      : error;
  });
  if (code !== 0) {
    throw new MapDataError(`tilemaker failed (${signal ?? code}). ${explain(complaint, signal)}`);
  }
}
