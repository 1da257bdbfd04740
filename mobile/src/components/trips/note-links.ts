/** A run of a note's text, and the address that it opens, if any. */
export interface NoteRun {
  text: string;
  url?: string;
}

// Brackets count only in pairs, and punctuation at the end belongs to the sentence.
const WEB = /(?:https?:\/\/|www\.)(?:[.,;:!?']{0,3}(?:[^\s<>"“”().,;:!?']|\([^\s<>"()]*\)))+/;
// Bare digits may be a price or a booking, so a number needs its "+" or its area code in brackets.
const PHONE = /\+[1-9](?:[ -]?\(?\d\)?){9,14}(?!\d)|\(0?\d{2,4}\) ?(?:9 )?\d{3,5}[ -]?\d{4}(?!\d)/;
const LINK = new RegExp(`(\\b${WEB.source}|${PHONE.source})`, 'i');

function urlOf(link: string): string {
  if (/^[+(]/.test(link)) {
    return `tel:${link.replace(/[^+\d]/g, '')}`;
  }
  // Android knows a scheme only in lower case, and keyboards capitalise the start of a line.
  return /^www/i.test(link) ? `https://${link}` : link.replace(/^\w+/, s => s.toLowerCase());
}

/** Cuts a note at its web addresses and phone numbers. The runs add up to the note. */
export function noteRuns(note: string): NoteRun[] {
  return note
    .split(LINK)
    .map((text, index) => (index % 2 === 1 ? { text, url: urlOf(text) } : { text }))
    .filter(({ text }) => text !== '');
}
