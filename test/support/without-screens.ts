const NO_SCREEN = '\0no-screen';

/**
 * A feature's index.ts also exports its screens, which cannot load on Node. On a phone Metro loads
 * them only when they are used, so here they are left out.
 */
export const withoutScreens = {
  name: 'without-screens',
  enforce: 'pre' as const,
  resolveId: (source: string, importer = '') =>
    source.startsWith('./screens/') && /\/features\/[^/]+\/index\.ts$/.test(importer)
      ? NO_SCREEN
      : null,
  load: (id: string) => (id === NO_SCREEN ? 'export {};' : null),
};
