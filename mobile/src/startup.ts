import { watchNetwork } from './data/network';
import { resumeSession } from './features/account/session';
import { resumeLanguage } from './features/settings/language';
import { useSubscription } from './features/subscription/store';
import type { Billing } from './platform/billing';

export function startApp(billing: Billing | null): () => void {
  useSubscription.setState({ billing });
  void resumeLanguage().finally(resumeSession);
  return watchNetwork();
}
