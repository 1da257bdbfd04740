import type { CorridorBox } from '@sulear/core/offline-maps';

export type PackTrouble = 'network' | 'server' | 'diskFull';

/** Its key is its own among its owner's packs. */
export interface Pack extends CorridorBox {
  tileBuild?: string | null;
}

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
  save(owner: string, pack: Pack, watcher: PackWatcher): Promise<boolean>;
  /** Deletes the owner's other packs, and frees whatever no pack uses any more. */
  keepOnly(owner: string, keys: ReadonlySet<string>): Promise<void>;
  /** Deletes the tiles that are kept only because they were looked at. */
  forgetViewed(): Promise<void>;
}
