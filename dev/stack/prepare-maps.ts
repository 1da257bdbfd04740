// Builds the maps before a test run, where the wait can show its progress.
import { hasGeo, prepareMapDataAloud } from './map-data.ts';

try {
  await prepareMapDataAloud('sample');
  if (hasGeo) {
    await prepareMapDataAloud('geo');
  }
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
