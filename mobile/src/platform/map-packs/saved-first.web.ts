import { addProtocol, type RequestParameters } from 'maplibre-gl';
import { fetchFile, readJson, savedFile } from './pack-store.web';

const PROTOCOL = 'saved-first';

addProtocol(PROTOCOL, async ({ url, type }, { signal }) => {
  const address = decodeURIComponent(url.slice(`${PROTOCOL}://`.length));
  const file = (await savedFile(address)) ?? (await fetchFile(address, { signal }));
  return { data: type === 'json' ? readJson<object>(file) : file };
});

/** A map's `transformRequest`: it draws from the packs, and fetches only what they lack. */
export function savedFirst(url: string): RequestParameters {
  return { url: `${PROTOCOL}://${encodeURIComponent(url)}` };
}
