import { attachLegs } from './legs';
import { attachLibrary } from './library';
import { attachSubscription } from './subscription';
import { attachServerData } from './server-data';
import type { Attach } from './workspace';

/** Every store that holds a user's data, in the order that they open at sign-in. */
export const USER_STORES: Attach[] = [
  attachLibrary,
  attachLegs,
  attachServerData,
  attachSubscription,
];
