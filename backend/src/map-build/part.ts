import type { Manifest } from '../map-data/manifest.ts';
import type { Report } from './progress.ts';

export interface PartJob {
  /** The path of a whole `.osm.pbf`. */
  extract: string;
  /** The file or folder to make. It moves into the data folder once the job has ended well. */
  out: string;
  /** An empty folder on the data folder's disk, removed after the job. */
  scratchDir: string;
  /** Where a part lies that was built before this one. */
  pathOf(part: MapPart): string;
  report: Report;
}

/** One thing that `build-map` makes from an extract. */
export interface MapPart {
  /** Its key in the manifest, and the start of its name in the data folder. */
  kind: keyof Manifest['parts'];
  /** The end of its name. Change it whenever the same extract would give another part. */
  suffix: string;
  /** What the operator reads, after "Building the". */
  label: string;
  /** Throws if the part cannot be built on this machine. It runs before any slow work. */
  checkTools?(): Promise<void>;
  /** Whether one built earlier is still whole. Without this, it is enough that it exists. */
  isWhole?(built: string): Promise<boolean>;
  build(job: PartJob): Promise<void>;
}
