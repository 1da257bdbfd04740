// The Metro config of `npm run phone`: the app's entry point gets PhoneApp.tsx as its App.
import path from 'node:path';
import shipped from '@sulear/mobile/metro.config.js';

const ENTRY = path.join(shipped.projectRoot, 'index.js');

export default {
  ...shipped,
  watchFolders: [...shipped.watchFolders, path.dirname(import.meta.dirname)],
  resolver: {
    ...shipped.resolver,
    resolveRequest: (context, name, platform) =>
      context.originModulePath === ENTRY && name === './src/App'
        ? { type: 'sourceFile', filePath: path.join(import.meta.dirname, 'PhoneApp.tsx') }
        : shipped.resolver.resolveRequest(context, name, platform),
  },
};
