import { environmentSchema } from '@sulear/backend/settings/settings.ts';

/** Unsets the settings in the developer's shell, so that no test reaches a real service. */
export const WITHOUT_OWN_SETTINGS = Object.fromEntries(
  [...Object.keys(environmentSchema.shape), 'OSM_EXTRACT'].map(name => [name, undefined]),
);
