import * as features from './features/strings';
import { i18n } from './i18n';
import * as shared from './i18n/strings';

type Groups = typeof shared & typeof features;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Name in keyof Groups]: Groups[Name]['en'] } };
  }
}

const groups = Object.entries({ ...shared, ...features });

for (const language of ['en', 'pt'] as const) {
  const strings = groups.map(([name, group]) => [name, group[language]]);
  i18n.addResourceBundle(language, 'translation', Object.fromEntries(strings));
}
