import { defineStrings } from '../../i18n/define-strings';

export const paywall = defineStrings({
  en: {
    title: 'Sulear Plus',
    reasons: {
      trips: 'The free plan holds one trip',
      maps: 'The free plan has no offline maps',
      drafts: 'You have used your 3 free drafts',
      none: 'For the long road',
    },
    ended: 'Your plan ended on {{date}}.',
    benefits: {
      trips: 'As many trips as you like',
      maps: 'Offline maps along your route',
      drafts: '30 suggested itineraries a day',
    },
    plans: { monthly: 'Monthly', annual: 'Annual' },
    prices: { monthly: '{{price}} a month', annual: '{{price}} a year' },
    startTrial: 'Start free trial',
    subscribe: 'Subscribe',
    trialNote: '{{days}}-day free trial, then {{price}}. It renews automatically until you cancel.',
    renewalNote: '{{price}}. It renews automatically until you cancel.',
    restore: 'Restore purchase',
    neverLocked: 'If your plan ends, your trips and saved maps stay yours.',
    noStore:
      'This version of Sulear cannot sell plans. If your account was given one, Restore finds it.',
    active: 'Sulear Plus is active.',
    notBought: 'Nothing was bought.',
    nothingToRestore: 'No active plan was found for this account.',
  },
  pt: {
    title: 'Sulear Plus',
    reasons: {
      trips: 'O plano grátis guarda uma viagem',
      maps: 'O plano grátis não tem mapas offline',
      drafts: 'Você já usou suas 3 sugestões grátis',
      none: 'Para a estrada longa',
    },
    ended: 'Seu plano terminou em {{date}}.',
    benefits: {
      trips: 'Quantas viagens você quiser',
      maps: 'Mapas offline ao longo da rota',
      drafts: '30 sugestões de roteiro por dia',
    },
    plans: { monthly: 'Mensal', annual: 'Anual' },
    prices: { monthly: '{{price}} por mês', annual: '{{price}} por ano' },
    startTrial: 'Começar teste grátis',
    subscribe: 'Assinar',
    trialNote: '{{days}} dias grátis, depois {{price}}. Renova automaticamente até você cancelar.',
    renewalNote: '{{price}}. Renova automaticamente até você cancelar.',
    restore: 'Restaurar compra',
    neverLocked: 'Se o plano acabar, suas viagens e mapas salvos continuam seus.',
    noStore:
      'Esta versão do Sulear não vende planos. Se a sua conta recebeu um, toque em Restaurar.',
    active: 'O Sulear Plus está ativo.',
    notBought: 'Nada foi comprado.',
    nothingToRestore: 'Nenhum plano ativo foi encontrado para esta conta.',
  },
});
