/// <reference types="vite/client" />
import { App } from '@sulear/mobile/src/App';
import { i18n } from '@sulear/mobile/src/i18n';
import { createRoot } from 'react-dom/client';
import { InboxPanel } from './InboxPanel';
import { localBilling } from './local-billing';

declare const BUILD_CONFIG: { inboxUrl?: string };

i18n.on('languageChanged', language => (document.documentElement.lang = language));

// `?billing=none` shows the app as it ships, with no store.
const billing =
  new URLSearchParams(location.search).get('billing') === 'none' ? undefined : localBilling;
createRoot(document.getElementById('phone')!).render(<App billing={billing} />);

if (BUILD_CONFIG.inboxUrl) {
  createRoot(document.getElementById('inbox')!).render(
    <InboxPanel inboxUrl={BUILD_CONFIG.inboxUrl} />,
  );
}
