import { groupBy } from 'es-toolkit/array/groupBy';
import pLimit from 'p-limit';
import { styleUrl } from '../map-style';
import { filesOf, type Style } from './pack-files.web';
import {
  fetchFile,
  packStore,
  readJson,
  RefusedFile,
  savedFile,
  waitToRetry,
} from './pack-store.web';
import type { MapPacks, PackTrouble, PackWatcher } from './types';

const FILES_AT_ONCE = 16;

function troubleOf(error: unknown): PackTrouble {
  if (error instanceof RefusedFile) {
    return 'server';
  }
  return (error as Error).name === 'QuotaExceededError' ? 'diskFull' : 'network';
}

async function saveFile(url: string, { signal, onTrouble }: PackWatcher): Promise<void> {
  const store = await packStore();
  while (!signal.aborted && !(await store.getKey('files', url))) {
    try {
      await store.put('files', await fetchFile(url, { signal, cache: 'no-store' }), url);
      return;
    } catch (error) {
      if (!signal.aborted) {
        onTrouble(troubleOf(error));
        await waitToRetry(signal);
      }
    }
  }
}

export const mapPacks: MapPacks = {
  async save(owner, box, watcher) {
    const { signal, onProgress } = watcher;
    await (await packStore()).put('packs', { owner, box });
    await saveFile(styleUrl(box.tileBuild), watcher);
    const style = await savedFile(styleUrl(box.tileBuild));
    const urls = style ? filesOf(readJson<Style>(style), [box]) : [];
    const inTurn = pLimit(FILES_AT_ONCE);
    let stored = 0;
    await Promise.all(
      urls.map(async url => {
        await inTurn(saveFile, url, watcher);
        if (!signal.aborted) {
          onProgress(++stored / urls.length);
        }
      }),
    );
    return !signal.aborted;
  },

  async keepOnly(owner, keys) {
    const change = (await packStore()).transaction(['packs', 'files'], 'readwrite');
    const packs = change.objectStore('packs');
    const files = change.objectStore('files');
    const unwanted = (await packs.getAllKeys()).filter(id => id[0] === owner && !keys.has(id[1]));
    if (unwanted.length === 0) {
      return;
    }
    await Promise.all(unwanted.map(id => packs.delete(id)));
    const boxes = (await packs.getAll()).map(pack => pack.box);
    const used = new Set<string>();
    for (const [url, own] of Object.entries(groupBy(boxes, box => styleUrl(box.tileBuild)))) {
      const style = await files.get(url);
      [url, ...(style ? filesOf(readJson<Style>(style), own) : [])].forEach(file => used.add(file));
    }
    const unused = (await files.getAllKeys()).filter(url => !used.has(url));
    await Promise.all([...unused.map(url => files.delete(url)), change.done]);
  },

  // They are in the browser's own cache, which a page cannot clear.
  forgetViewed: () => Promise.resolve(),
};
