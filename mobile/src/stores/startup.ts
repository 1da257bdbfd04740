import type { Billing } from '../platform/billing';
import { resumeLanguage } from './language';
import { watchNetwork } from './network';
import { useSubscription } from './subscription';
import { resumeSession } from './session';

export function startApp(billing: Billing | null): () => void {
  useSubscription.setState({ billing });
  void resumeLanguage().finally(resumeSession);
  return watchNetwork();
}
