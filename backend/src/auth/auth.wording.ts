import { languageOf } from '../http/language.ts';
import type { Mail } from '../mail/mailer.ts';

export interface Wording {
  /** What a new account is called until its owner picks a name. */
  traveller: string;
  codeMail(code: string, minutes: number): Mail;
  longCodeMail(code: string, hours: number): Mail;
}

const PORTUGUESE: Wording = {
  traveller: 'Viajante',
  codeMail: (code, minutes) => ({
    subject: `${code} é o seu código do Sulear`,
    text: [
      `Seu código para entrar no Sulear é ${code}.`,
      `Ele vale por ${minutes} minutos e só pode ser usado uma vez. Não o passe a ninguém.`,
      'Se não foi você que pediu, ignore esta mensagem.',
    ].join('\n\n'),
  }),
  longCodeMail: (code, hours) => ({
    subject: 'Seu código longo do Sulear',
    text: [
      `Pediram muitos códigos para o seu e-mail, então aqui vai um mais longo: ${code}`,
      `Digite-o no lugar do código de 6 dígitos. Ele vale por ${hours} horas e só pode ser usado uma vez. Se o app não o aceitar, atualize o app.`,
      'Não o passe a ninguém. Se não foi você que pediu, não precisa fazer nada.',
    ].join('\n\n'),
  }),
};

const ENGLISH: Wording = {
  traveller: 'Traveller',
  codeMail: (code, minutes) => ({
    subject: `${code} is your Sulear code`,
    text: [
      `Your code to sign in to Sulear is ${code}.`,
      `It lasts ${minutes} minutes and works once. Don't share it with anyone.`,
      "If you didn't ask for it, ignore this message.",
    ].join('\n\n'),
  }),
  longCodeMail: (code, hours) => ({
    subject: 'Your long Sulear code',
    text: [
      `Many codes were asked for your address, so here is a longer one: ${code}`,
      `Type it in place of the 6-digit code. It lasts ${hours} hours and works once. If the app won't take it, update the app.`,
      "Don't share it with anyone. If it wasn't you who asked, you needn't do anything.",
    ].join('\n\n'),
  }),
};

export function wordingFor(acceptLanguage: string | undefined): Wording {
  return languageOf(acceptLanguage) === 'en' ? ENGLISH : PORTUGUESE;
}
