import { defineStrings } from '../../i18n/define-strings';

export const signIn = defineStrings({
  en: {
    tagline: 'South America by road. Route, costs and maps, with or without signal.',
    signIn: 'Sign in',
    cancelled: 'Sign-in was cancelled.',
    emailTitle: 'Your e-mail',
    emailHelp: 'We send you a code. There is no password, and a new address gets an account.',
    email: 'E-mail',
    sendCode: 'Send code',
    codeTitle: 'Your code',
    codeHelp: 'We sent 6 digits to {{email}}. They are good for 10 minutes.',
    code: 'Code',
    resend: 'Send a new code',
    resent: 'A new code is on its way.',
    otherEmail: 'Use another e-mail',
  },
  pt: {
    tagline: 'A América do Sul pela estrada. Rota, custos e mapas, com ou sem sinal.',
    signIn: 'Entrar',
    cancelled: 'A entrada foi cancelada.',
    emailTitle: 'Seu e-mail',
    emailHelp: 'Enviamos um código. Não há senha, e um endereço novo já ganha uma conta.',
    email: 'E-mail',
    sendCode: 'Enviar código',
    codeTitle: 'Seu código',
    codeHelp: 'Enviamos 6 dígitos para {{email}}. Eles valem por 10 minutos.',
    code: 'Código',
    resend: 'Enviar outro código',
    resent: 'Um novo código está a caminho.',
    otherEmail: 'Usar outro e-mail',
  },
});
