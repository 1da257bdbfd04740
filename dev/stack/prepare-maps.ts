// Builds the maps before a test or benchmark run, where the wait can show its progress.
import { hasGeo, prepareMapDataAloud } from './map-data.ts';

await prepareMapDataAloud('sample');
if (hasGeo) {
  await prepareMapDataAloud('geo');
}
