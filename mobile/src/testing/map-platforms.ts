import { expect, vi } from 'vitest';
import { mapPacks as nativePacks } from '../platform/map-packs/map-packs';
import { mapPacks as webPacks } from '../platform/map-packs/map-packs.web';
import { packStore } from '../platform/map-packs/pack-store.web';
import { offlineStorage } from './offline-module';

let troubled = false;
let tick = () => {};

// The stall timer ticks only when a test says so. Vitest's fake timers would move while it polls.
const realSetInterval = setInterval;
vi.stubGlobal('setInterval', (callback, ms) => {
  tick = ms === 1000 ? callback : tick;
  return realSetInterval(ms === 1000 ? () => {} : callback, ms);
});

/** Lets seconds pass for the pack being saved, at once or after it has reported trouble. */
export async function quietFor(seconds: number, afterTrouble = false) {
  await expect.poll(() => troubled || !afterTrouble).toBe(true);
  Array.from({ length: seconds }, tick);
}

const watched = ({ save, ...rest }) => ({
  ...rest,
  save(owner, box, watcher) {
    troubled = false;
    const onTrouble = trouble => {
      watcher.onTrouble(trouble);
      troubled = true;
    };
    return save(owner, box, { ...watcher, onTrouble });
  },
});

/** Both versions of the packs, each with the addresses of the files that it holds. */
export const PLATFORMS = [
  {
    name: 'the native wrapper',
    packs: watched(nativePacks),
    files: async () => [...offlineStorage.files.keys()],
  },
  {
    name: 'the web twin',
    packs: watched(webPacks),
    files: async () => (await packStore()).getAllKeys('files'),
  },
];
