const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'’‘`]/g;
const SEPARATORS = /[^\p{L}\p{N}]+/u;

/** A name's words in lower case, without accents or punctuation. */
export function foldWords(text: string): string[] {
  return text
    .replace(/´/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_APOSTROPHES, '')
    .split(SEPARATORS)
    .filter(Boolean);
}

export function foldName(text: string): string {
  return foldWords(text).join(' ');
}

const SOUND_RULES: [RegExp, string][] = [
  [/[cs]h/g, 'x'],
  [/[gh]u(?=a)|w/g, 'u'],
  [/h/g, ''],
  [/c(?=[eiy])|z/g, 's'],
  [/g(?=[eiy])/g, 'j'],
  [/qu(?=[eiy])|[qc]/g, 'k'],
  [/y/g, 'i'],
  [/v/g, 'b'],
  [/m(?![aeiou])/g, 'n'],
  [/(.)\1+/g, '$1'],
];

/** One key for the ways to spell a folded word by ear: Cuzco and Cusco, Coihaique and Coyhaique. */
export function soundOf(word: string): string {
  return SOUND_RULES.reduce((key, [letters, sound]) => key.replace(letters, sound), word);
}

const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];

/**
 * Every spelling with one letter dropped, added, changed or swapped with the next. `lettersAfter`
 * spares trying the letters that follow a beginning in no word.
 */
export function slipsOf(
  word: string,
  lettersAfter: (head: string) => string[] = () => ALPHABET,
): string[] {
  const slips: string[] = [];
  for (let cut = 0; cut <= word.length; cut++) {
    const head = word.slice(0, cut);
    const tail = word.slice(cut);
    const rest = tail.slice(1);
    slips.push(head + rest, head + rest.charAt(0) + tail.charAt(0) + rest.slice(1));
    for (const letter of lettersAfter(head)) {
      slips.push(head + letter + tail, head + letter + rest);
    }
  }
  return slips;
}
