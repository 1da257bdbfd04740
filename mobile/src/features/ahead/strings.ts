import { defineStrings } from '../../i18n/define-strings';

export const ahead = defineStrings({
  en: { title: 'Ahead of me' },
  pt: { title: 'À frente' },
});
