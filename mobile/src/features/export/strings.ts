import { defineStrings } from '../../i18n/define-strings';

export const exporting = defineStrings({
  en: {
    title: 'Send or export',
    text: 'Send the days as text',
    csv: 'Export spreadsheet (CSV)',
    days: 'Days {{first}}–{{last}}',
  },
  pt: {
    title: 'Enviar ou exportar',
    text: 'Enviar os dias como texto',
    csv: 'Exportar planilha (CSV)',
    days: 'Dias {{first}}–{{last}}',
  },
});
