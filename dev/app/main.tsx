/// <reference types="vite/client" />
import { App } from '@sulear/mobile/src/App';
import { i18n } from '@sulear/mobile/src/i18n';
import { createRoot } from 'react-dom/client';
import { InboxPanel } from './InboxPanel';
import { localBilling } from './local-billing';
import { WORDS } from './words';

declare const BUILD_CONFIG: { inboxUrl?: string };

i18n.on('languageChanged', language => (document.documentElement.lang = language));

// `?billing=none` shows the app as it ships, with no store.
const billing =
  new URLSearchParams(location.search).get('billing') === 'none' ? undefined : localBilling;
const phone = createRoot(document.getElementById('phone')!);

// Only one tab can have the phone's database open, so a second one waits for its turn.
phone.render(
  <p id="other-tab">{WORDS[navigator.language.startsWith('pt') ? 'pt' : 'en'].otherTab}</p>,
);
void navigator.locks.request('phone', async () => {
  // A busy worker outlives a reload with the database open, and SQLite erases what it cannot open.
  await navigator.locks.request('database', () => undefined);
  phone.render(<App billing={billing} />);
  return new Promise(() => undefined);
});

if (BUILD_CONFIG.inboxUrl) {
  createRoot(document.getElementById('inbox')!).render(
    <InboxPanel inboxUrl={BUILD_CONFIG.inboxUrl} />,
  );
}
