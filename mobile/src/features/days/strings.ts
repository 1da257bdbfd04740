import { defineStrings } from '../../i18n/define-strings';

export const days = defineStrings({
  en: { gone: 'The trip no longer has this day.' },
  pt: { gone: 'A viagem não tem mais este dia.' },
});
