// Serves a debug build from phone.tsx in place of the app's own entry point: `npm run phone`.
import path from 'node:path';
import shipped from '@sulear/mobile/metro.config.js';

const DEV = path.dirname(import.meta.dirname);
const SHIPPED_ENTRY = path.join(shipped.projectRoot, 'index.js');

export default {
  ...shipped,
  watchFolders: [...shipped.watchFolders, DEV],
  resolver: {
    ...shipped.resolver,
    resolveRequest(...request) {
      const found = shipped.resolver.resolveRequest(...request);
      return found.filePath === SHIPPED_ENTRY
        ? { ...found, filePath: path.join(DEV, 'app/phone.tsx') }
        : found;
    },
  },
};
