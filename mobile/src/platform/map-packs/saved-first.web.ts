import {
  addProtocol,
  AJAXError,
  type RequestParameters,
  type ResourceType,
  type StyleSpecification,
} from 'maplibre-gl';
import {
  fetchFile,
  readJson,
  RefusedFile,
  refreshSavedFile,
  savedFile,
  waitToRetry,
} from './pack-store.web';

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
  return { data: type === 'json' ? readJson<object>(file) : file };
});

/** As on Android, a style that is out of reach is waited for. Only a refusal is a failure. */
export async function loadStyle(url: string, signal: AbortSignal): Promise<StyleSpecification> {
  let file = await savedFile(url);
  while (!file) {
    try {
      file = await fetchFile(url, { signal });
    } catch (error) {
      if (error instanceof RefusedFile || signal.aborted) {
        throw error;
      }
      await waitToRetry(signal);
    }
  }
  signal.throwIfAborted();
  // As on a phone, a saved style does not hide a deeper map for ever.
  void refreshSavedFile(url);
  const style = readJson<StyleSpecification>(file);
  Object.values(style.sources)
    .filter(source => source.type === 'vector')
    .forEach(source => Object.assign(source, { sparse: true }));
  return style;
}

/** A map's `transformRequest`: it draws from the packs, and fetches only what they lack. */
export function savedFirst(url: string, kind?: ResourceType): RequestParameters {
  return { url: `${PROTOCOL}://${kind}/${encodeURIComponent(url)}` };
}
