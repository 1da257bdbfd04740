import { App as ShippedApp } from '@sulear/mobile/src/App';
import type { ReactNode } from 'react';
import { localBilling } from './local-billing';

/** What `npm run phone` gives a debug build in place of the shipped app. */
export function App(): ReactNode {
  return <ShippedApp billing={localBilling} />;
}
