export { NO_FACTS, readStoredLeg, writeStoredLeg } from './stored-leg.ts';
