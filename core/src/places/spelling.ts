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

/** The spellings with the letter at `cut` dropped, swapped with the next, changed or added to. */
export function slipsAt(word: string, cut: number, letters: string[]): string[] {
  const head = word.slice(0, cut);
  const tail = word.slice(cut);
  const rest = tail.slice(1);
  const slips = [head + rest, head + rest.charAt(0) + tail.charAt(0) + rest.slice(1)];
  for (const letter of letters) {
    slips.push(head + letter + tail, head + letter + rest);
  }
  return slips;
}

/** Every spelling with one typo. */
export function slipsOf(word: string): string[] {
  return Array.from({ length: word.length + 1 }, (_, cut) => slipsAt(word, cut, ALPHABET)).flat();
}
