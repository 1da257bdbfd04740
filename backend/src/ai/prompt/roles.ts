import type { Mention } from './mentions.ts';
import { textOf, type PromptLanguage } from './tokens.ts';
import { AND, IN, LEAD_INS, OF, TO, type Cue } from './vocabulary/index.ts';

export type Role = 'start' | 'end' | 'back' | 'not' | 'visit';
type Compass = 'north' | 'south';

export type Cast = Mention & {
  role: Role;
  /** `around` puts the traveller's words for that side round a region's name. */
  compass: { side: Compass; around: (name: string) => string } | null;
  /** The folded words since the mention before. */
  lead: string[];
};

const ROLE_OF_CUE: Partial<Record<Cue, Role>> = {
  start: 'start',
  end: 'end',
  back: 'back',
  not: 'not',
  but: 'visit',
  home: 'visit',
};
const THROUGH = /^(por|pel[oa]s?|via|through|passando|pasando)$/;
/** A cue holds across these, as in "saindo de moto de Curitiba". */
const VEHICLE = /^(carro|auto|moto|motorhome|kombi|van)$/;

/** A mention that matters, with the plain words and cues since the one before. */
interface Clause {
  lead: Mention[];
  subject: Mention;
}

function isLead(mention: Mention): boolean {
  return (
    mention.type === 'word' ||
    (mention.type === 'cue' && (mention.cue in ROLE_OF_CUE || compassOf(mention) !== null))
  );
}

function compassOf(mention: Mention): Compass | null {
  const cue = mention.type === 'cue' && mention.cue;
  return cue === 'north' || cue === 'south' ? cue : null;
}

/** Before the subject, as in "sul do Chile", or after it, as in "Pantanal norte". */
function compassIn({ lead, subject }: Clause, mentions: Mention[]): Cast['compass'] {
  const at = lead.findLastIndex(({ tokens }) => !OF.has(tokens[0]!.word));
  const before = lead[at] && compassOf(lead[at]);
  if (before) {
    const words = textOf(lead.slice(at).flatMap(mention => mention.tokens));
    return { side: before, around: name => `${words} ${name}` };
  }
  const [next, beyond] = mentions.slice(mentions.indexOf(subject) + 1);
  const after = next?.tokens[0]!.after === 'space' && compassOf(next);
  const { word = '', after: gap = 'stop' } = beyond?.tokens[0] ?? {};
  const leadsOn = gap === 'space' && (OF.has(word) || TO.has(word) || (beyond && 'has' in beyond));
  return after && !leadsOn
    ? { side: after, around: name => `${name} ${textOf(next.tokens)}` }
    : null;
}

function clausesOf(mentions: Mention[]): Clause[] {
  let first = 0;
  return mentions.flatMap((subject, at) =>
    isLead(subject) ? [] : { subject, lead: mentions.slice(first, (first = at + 1) - 1) },
  );
}

function wordsOf({ lead }: Clause): string[] {
  return lead.flatMap(mention => mention.tokens.map(token => token.word));
}

/** The role that a clause's own cues give. A cue lapses at punctuation and at unrelated words. */
function cuedRole({ lead, subject }: Clause, language: PromptLanguage): Role {
  const isFrom = OF.has(lead.at(-1)?.tokens[0]!.word ?? '');
  let role: Role = 'visit';
  for (const mention of [...lead, subject]) {
    const { word, after } = mention.tokens[0]!;
    if (after === 'stop' || (after === 'comma' && role === 'not')) {
      role = 'visit';
    }
    if (mention.type === 'cue') {
      const cued: Role = ROLE_OF_CUE[mention.cue] ?? role;
      role = role === 'not' && cued !== 'visit' ? role : cued;
    } else if (word === 'no' && language !== 'pt') {
      role = 'not';
    } else if (mention.type === 'word' && !(VEHICLE.test(word) && isFrom)) {
      role = LEAD_INS.has(word) && (role === 'not' || !THROUGH.test(word)) ? role : 'visit';
    }
  }
  return role;
}

/** "Mendoza, Argentina" and "Cusco no Peru" ask for one place, not for a country as well. */
function onlyLocates(clause: Clause, before: Clause | undefined): boolean {
  const { subject } = clause;
  return (
    before?.subject.type === 'place' &&
    (subject.type === 'territory' || subject.type === 'area') &&
    subject.has(before.subject.site) &&
    wordsOf(clause).every(word => IN.has(word) || OF.has(word))
  );
}

function leadsOnward(clause: Clause, language: PromptLanguage): boolean {
  const words = wordsOf(clause);
  return (
    clause.subject.tokens[0]!.after === 'arrow' ||
    (words.length <= 2 && TO.has(words[0] ?? '') && clause.lead[0]!.tokens[0]!.after === 'space') ||
    cuedRole(clause, language) === 'end'
  );
}

/** Decides what the traveller wants of each mention: to start, end or stop there, or to avoid it. */
export function castMentions(mentions: Mention[], language: PromptLanguage): Cast[] {
  const clauses = clausesOf(mentions).filter(
    (clause, at, all) => !onlyLocates(clause, all[at - 1]),
  );
  const cast: Cast[] = [];
  clauses.forEach((clause, at) => {
    const { subject } = clause;
    const [before, next, words] = [cast.at(-1), clauses[at + 1], wordsOf(clause)];
    const hasStarted = cast.some(({ role }) => role === 'start');
    let role = cuedRole(clause, language);
    if (role === 'visit') {
      const continuesList =
        words.every(word => AND.has(word)) && subject.tokens[0]!.after !== 'stop';
      const isFirstOfTwo =
        subject.type !== 'interest' &&
        (!words.length || OF.has(words.at(-1)!) || !LEAD_INS.has(words.at(-1)!)) &&
        next &&
        next.subject.type !== 'interest' &&
        leadsOnward(next, language);
      if (
        before?.role === 'not' &&
        continuesList &&
        (words.length || before.type === subject.type)
      ) {
        role = 'not';
      } else if (isFirstOfTwo && !hasStarted) {
        role = 'start';
      } else if (hasStarted && leadsOnward(clause, language)) {
        role = 'end';
      }
    }
    cast.push({ ...subject, role, compass: compassIn(clause, mentions), lead: words });
  });
  return cast;
}
