import { defineStrings } from '../../i18n/define-strings';

export const settings = defineStrings({
  en: {
    title: 'Settings',
    account: 'Account',
    displayName: 'Display name',
    displayNameHelp:
      'Shown with your posts, replies and invitations, and to your companions. Your e-mail address never is.',
    language: 'Language',
    languages: { phone: 'Auto', pt: 'Português', en: 'English' },
    plan: {
      free: 'Free plan',
      freeDetail: 'One trip of your own. See what Sulear Plus adds.',
      named: 'Sulear Plus · {{plan}}',
      trialUntil: 'Free trial until {{date}}',
      activeUntil: 'Active until {{date}}',
      active: 'Active',
      title: 'Your plan',
      byStore:
        'It renews automatically. To change or cancel it, open Subscriptions in the store where you bought it.',
      byAccount: 'This plan was given to your account. It does not renew from this phone.',
    },
    data: 'Your data',
    export: 'Export my data',
    exportDetail: 'Account, trips and posts, as a JSON file',
    exportedInPart:
      'The server was out of reach, so the file lacks your posts, replies and invitations.',
    privacy: 'Privacy',
    credits: 'Data credits',
    signOut: 'Sign out',
    unsentTitle_one: '{{count}} change is not synced',
    unsentTitle_other: '{{count}} changes are not synced',
    unsentMessage:
      'What is not synced stays on this phone, and is sent when you next sign in here.',
    noSignalTitle: 'Sign out with no connection?',
    noSignalMessage:
      'Signing in again needs a signal. Until then you cannot open your trips or saved maps.',
    signOutAnyway: 'Sign out anyway',
    deleteAccount: 'Delete account',
    deleteTitle: 'Delete your account?',
    deleteMessage:
      'Your trips, expenses, posts and saved maps are erased from the server and from your phones. This cannot be undone.',
    deleteKeepsShared: 'Shared trips stay with the others, with your name and what you added.',
    deleteHandsOver: '“{{name}}” passes to {{heir}}.',
    deleteKeepsPlan: 'It does not cancel your subscription: do that in the store.',
    deleteConfirm: 'Delete everything',
    version: 'Sulear {{version}}',
  },
  pt: {
    title: 'Ajustes',
    account: 'Conta',
    displayName: 'Nome público',
    displayNameHelp:
      'Aparece nas suas publicações, respostas e convites, e para seus companheiros de viagem. Seu e-mail nunca aparece.',
    language: 'Idioma',
    languages: { phone: 'Auto', pt: 'Português', en: 'English' },
    plan: {
      free: 'Plano grátis',
      freeDetail: 'Uma viagem sua. Conheça o Sulear Plus.',
      named: 'Sulear Plus · {{plan}}',
      trialUntil: 'Teste grátis até {{date}}',
      activeUntil: 'Ativo até {{date}}',
      active: 'Ativo',
      title: 'Seu plano',
      byStore:
        'A renovação é automática. Para mudar ou cancelar, abra Assinaturas na loja onde você comprou.',
      byAccount: 'Este plano foi concedido à sua conta. Ele não é renovado por este celular.',
    },
    data: 'Seus dados',
    export: 'Exportar meus dados',
    exportDetail: 'Conta, viagens e publicações, em JSON',
    exportedInPart:
      'Sem acesso ao servidor, o arquivo saiu sem suas publicações, respostas e convites.',
    privacy: 'Privacidade',
    credits: 'Créditos dos dados',
    signOut: 'Sair',
    unsentTitle_one: '{{count}} alteração não foi enviada',
    unsentTitle_other: '{{count}} alterações não foram enviadas',
    unsentMessage: 'O que falta enviar fica neste celular e segue quando você entrar aqui de novo.',
    noSignalTitle: 'Sair sem conexão?',
    noSignalMessage:
      'Para entrar de novo é preciso ter sinal. Até lá, você fica sem suas viagens e seus mapas salvos.',
    signOutAnyway: 'Sair mesmo assim',
    deleteAccount: 'Excluir conta',
    deleteTitle: 'Excluir sua conta?',
    deleteMessage:
      'Viagens, gastos, publicações e mapas salvos são apagados do servidor e dos seus celulares. Não dá para desfazer.',
    deleteKeepsShared:
      'Viagens compartilhadas ficam com os outros, com seu nome e o que você adicionou.',
    deleteHandsOver: '“{{name}}” passa para {{heir}}.',
    deleteKeepsPlan: 'Isso não cancela a assinatura: cancele na loja.',
    deleteConfirm: 'Excluir tudo',
    version: 'Sulear {{version}}',
  },
});
