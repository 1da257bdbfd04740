/** What the preview's page says around the app. */
export const WORDS = {
  en: {
    inbox: 'Local inbox',
    inboxHelp: 'Sign in with any address. No mail leaves this machine: the code arrives here.',
    otherTab:
      'Sulear is open in another tab. Close that one to go on here, or use a private window as a second phone.',
  },
  pt: {
    inbox: 'Caixa de entrada local',
    inboxHelp: 'Entre com qualquer endereço. Nenhum e-mail sai desta máquina: o código chega aqui.',
    otherTab:
      'O Sulear está aberto em outra aba. Feche-a para continuar aqui, ou use uma janela anônima como segundo celular.',
  },
};
