export * from '../../i18n/route-words';
