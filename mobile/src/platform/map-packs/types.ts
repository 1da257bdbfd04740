import type { CorridorBox } from '@sulear/core/offline-maps';

export type PackTrouble = 'network' | 'server' | 'diskFull';

export interface PackWatcher {
  /** Stops the download, keeping what it has. */
  signal: AbortSignal;
  /** More of the pack is stored. From 0 to 1. */
  onProgress: (share: number) => void;
  /** Something could not be fetched or stored. The pack keeps trying until it is stopped. */
  onTrouble: (trouble: PackTrouble) => void;
}

/** A pack is one box's tiles with the style, glyphs and sprites. Packs store what they share once. */
export interface MapPacks {
  /** Fetches what the pack lacks. True once all of it is stored, false if it was stopped. */
  save(owner: string, box: CorridorBox, watcher: PackWatcher): Promise<boolean>;
  /** Deletes the owner's other packs, and frees whatever no pack uses any more. */
  keepOnly(owner: string, keys: ReadonlySet<string>): Promise<void>;
  /** Drops what was only viewed. A new pack would take that in without asking how old it is. */
  forgetViewed(): Promise<void>;
}
