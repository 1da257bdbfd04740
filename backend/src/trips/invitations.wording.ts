import { INVITATION_DAYS, type Invitation } from '@sulear/core/contract';
import type { Language } from '@sulear/core/money';
import type { Mail } from '../mail/mailer.ts';

const WORDS = {
  pt: {
    subject: 'Você tem um convite para uma viagem no Sulear',
    opening:
      'Você tem um convite para planejar uma viagem no Sulear. Quem convidou escreveu estes dois nomes:',
    trip: 'Viagem',
    inviter: 'Convite de',
    howTo: `Para aceitar ou recusar, abra o app do Sulear e entre com o e-mail abaixo. O convite vale por ${INVITATION_DAYS} dias, e nada é compartilhado até você aceitar.`,
    closing:
      'Se você não conhece essa pessoa, ignore esta mensagem. O Sulear não envia links nem pede seu código de entrada.',
  },
  en: {
    subject: 'You are invited to a trip on Sulear',
    opening: 'You are invited to plan a trip on Sulear. Whoever invited you wrote these two names:',
    trip: 'Trip',
    inviter: 'Invited by',
    howTo: `To accept or decline, open the Sulear app and sign in with the address below. The invitation lasts ${INVITATION_DAYS} days, and nothing is shared until you accept.`,
    closing:
      "If you don't know this person, ignore this message. Sulear sends no links, and never asks for your sign-in code.",
  },
};

/** Where a space keeps a mail app from finding a host, a scheme, an IP address or a network path. */
const LINK_JOINTS =
  /[.。．｡](?=[\p{Cf}\p{M}]*\p{L})|(?<=\p{L})[.:](?=[^\s.])|(?<=\d\.\d+\.\d+)\.(?=\d)|[/\\](?=[/\\])/gu;

/** A name cannot start a line, close its quotes, turn the text after it round or become a link. */
function quoted(name: string): string {
  const oneLine = name.replace(/[\s\p{Cc}\p{Bidi_Control}]+/gu, ' ').replace(LINK_JOINTS, '$& ');
  return `“${oneLine.replace(/\p{Quotation_Mark}/gu, "'")}”`;
}

/** What a user wrote stands only in the body, each name on a labelled line. */
export function invitationMail(
  { tripName, invitedBy }: Pick<Invitation, 'tripName' | 'invitedBy'>,
  email: string,
  language: Language,
): Mail {
  const { subject, opening, trip, inviter, howTo, closing } = WORDS[language];
  const names = `${trip}: ${quoted(tripName)}\n${inviter}: ${quoted(invitedBy)}`;
  return { subject, text: [opening, names, howTo, email, closing].join('\n\n') };
}
