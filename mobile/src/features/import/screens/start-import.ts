import { attempt } from '../../../components/ui/feedback';
import { navigationRef } from '../../../platform/navigation-ref';
import { pickRouteFile } from '../store';

export function startImport(): Promise<boolean> {
  return attempt(pickRouteFile().then(picked => picked && navigationRef.navigate('Import')));
}
