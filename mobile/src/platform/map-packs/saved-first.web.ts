import { addProtocol, AJAXError, type RequestParameters, type ResourceType } from 'maplibre-gl';
import type { Style } from './pack-files.web';
import { fetchFile, readJson, refreshSavedFile, savedFile } from './pack-store.web';

const PROTOCOL = 'saved-first';

// A phone enlarges the nearest saved tile in place of one that is out of reach. MapLibre GL does
// so only for a 404, and a vector source must also be sparse. Other sources refuse that option.
addProtocol(PROTOCOL, async ({ url, type }, { signal }) => {
  const [, , kind, encoded] = url.split('/');
  const address = decodeURIComponent(encoded!);
  const file =
    (await savedFile(address)) ??
    (await fetchFile(address, { signal }).catch(error => {
      throw kind === 'Tile' && !signal.aborted
        ? new AJAXError(404, 'Not saved', address, new Blob())
        : error;
    }));
  if (kind === 'Style') {
    // As on a phone, a saved style does not hide a deeper map for ever.
    void refreshSavedFile(address);
    const style = readJson<Style>(file);
    Object.values(style.sources)
      .filter(source => source.type === 'vector')
      .forEach(source => Object.assign(source, { sparse: true }));
    return { data: style };
  }
  return { data: type === 'json' ? readJson<object>(file) : file };
});

/** A map's `transformRequest`: it draws from the packs, and fetches only what they lack. */
export function savedFirst(url: string, kind?: ResourceType): RequestParameters {
  return { url: `${PROTOCOL}://${kind}/${encodeURIComponent(url)}` };
}
