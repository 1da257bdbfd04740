import { navigationRef } from './show-trip';
import { attempt } from '../stores/feedback';
import { pickRouteFile } from '../stores/route-files';

export function startImport(): Promise<boolean> {
  return attempt(pickRouteFile().then(picked => picked && navigationRef.navigate('Import')));
}
