import { openDB, type DBSchema, type IDBPDatabase } from 'idb';
import type { Pack } from './types';

interface PackSchema extends DBSchema {
  packs: { key: [owner: string, key: string]; value: { owner: string; box: Pack } };
  /** By address. An absent tile is an empty file. */
  files: { key: string; value: ArrayBuffer };
}

let opened: Promise<IDBPDatabase<PackSchema>> | undefined;

export function packStore(): Promise<IDBPDatabase<PackSchema>> {
  return (opened ??= openDB<PackSchema>('map-packs', 1, {
    upgrade(db): void {
      db.createObjectStore('packs', { keyPath: ['owner', 'box.key'] });
      db.createObjectStore('files');
    },
  }));
}

export async function savedFile(url: string): Promise<ArrayBuffer | undefined> {
  return (await packStore()).get('files', url);
}

export class RefusedFile extends Error {}

export async function fetchFile(url: string, options: RequestInit): Promise<ArrayBuffer> {
  const response = await fetch(url, options);
  if (!response.ok) {
    throw new RefusedFile(`HTTP status code ${response.status}`);
  }
  return response.arrayBuffer();
}

const RETRY_MS = 2_000;

export function waitToRetry(signal: AbortSignal): Promise<unknown> {
  return new Promise(resolve => {
    setTimeout(resolve, RETRY_MS);
    signal.addEventListener('abort', resolve);
  });
}

/** With no signal, the saved one stays. */
export async function refreshSavedFile(url: string): Promise<void> {
  const file = (await savedFile(url)) && (await fetchFile(url, {}).catch(() => undefined));
  if (file) {
    await (await packStore()).put('files', file, url);
  }
}

export function readJson<Value>(file: ArrayBuffer): Value {
  return JSON.parse(new TextDecoder().decode(file));
}
