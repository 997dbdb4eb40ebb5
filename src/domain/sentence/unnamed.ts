/** The words with which a speaker says that they do not have the name. */
import { NO_NAME } from '../text';
import { ANYONE, NAMED_THINGS } from './peopleWords';
import { isPossessive, keysOf, tokenAt, type Span, type Token } from './tokens';
import { isRole, looksLikeName } from './wordKinds';

const SPEAKER = `(?:(?:but|and|so|though|although|sorry|sadly|unfortunately) ){0,2}(?:(?:i|we)(?:'ve|'m|'d)? )?(?:(?:have|had|got|am|already|always|totally|completely|just|still|actually|honestly|really) ){0,3}`;
const NOT = `(?:(?:did|do|could|have|ca)n'?t|(?:did|do|could|can) ?not|not|never)(?: quite| really| even| actually)?`;
const LACKS = `${NOT} (?:catch|caught|get|got|have|know|remember|recall|hear|heard|learn(?:ed|t)?|(?:find|found) out|think of|ask(?:ed)?(?: for)?|sure(?: of| about)?)|forg[eo]t(?:ten)?(?: to (?:ask(?: for)?|get))?|keep forgetting|missed|no (?:idea|clue)(?: of| about)?|blank(?:ed|ing) on`;
const WITHHELD = `(?:s?he|they) ${NOT} (?:say|said|give|gave|tell|told|mention(?:ed)?)(?: me| us)?`;
const THE_NAME = `what (?:his|her|their|the) names? (?:is|was|are|were)|what (?:s?he|they)(?:'s|'re| is| was| are| were) called|(?:(?:his|her|their|a|(?:the|this|that)(?: (?:guy|man|woman|lady|girl)'s)?) )?(?:first )?names?`;
const NAME_FIRST = `(?:(?:his|her|their|the|whose) )?names? (?:(?:is )?unknown|escapes me|(?:has )?slipped my mind|i(?:'ve)? (?:${LACKS}))|what(?:'s| is| was) (?:his|her) name|^no name`;
const ADMISSION = new RegExp(
  `(?:^| )(${SPEAKER}(?:(?:${LACKS}|${WITHHELD}) (?:${THE_NAME})|${NAME_FIRST})(?: yet| again| though| sorry)?(?: but| and)?)(?= |$)`,
);
const OTHER_SUBJECT = /^(?:s?he|they|who|never|not|\w+n't)$/;
const OTHER_NAME = /^(?:last|family|second|middle|full)$/;
const RECALLED = /(?:s?he(?:'s| is) called|call (?:him|her)|(?:his|her) name(?:'s| is| was))$/;
const BEFORE_GUESS =
  /^(?:\S+ ){0,3}(?:it's|it (?:is|was|(?:might|could) be)|maybe|possibly|probably|something like)$/;
const AFTER_GUESS = /^(?:i think|maybe|or something)\b/;

/** "Didn't catch his name", or the question mark that stands for it. */
export function findAdmission(tokens: Token[]): Span | undefined {
  if (tokenAt(tokens, 0).text.trim() === NO_NAME) return { from: 0, to: 1 };
  const said = keysOf(tokens, 0, tokens.length);
  const match = /name|called/.test(said) ? ADMISSION.exec(said) : null;
  if (!match?.[1]) return undefined;
  const to = said.slice(0, match.index + match[0].length).split(' ').length;
  const from = to - match[1].split(' ').length;
  const previous = tokenAt(tokens, from - 1);
  const next = tokenAt(tokens, to - 1).endsPhrase ? '' : tokenAt(tokens, to).key;
  const isAnothers =
    !previous.endsPhrase &&
    (OTHER_SUBJECT.test(previous.key) ||
      (match[1].startsWith('name') && (OTHER_NAME.test(previous.key) || isPossessive(previous.key))));
  // "Runs a cafe, forgot the name" and "forgot the name of her band".
  const isOfThing =
    /^(?:of|tag|badge)$/.test(next) || (NAMED_THINGS.has(previous.key) && match[1].includes('the name'));
  const isGiven = /^(?:is|was)$/.test(next) && looksLikeName(tokenAt(tokens, to + 1).key);
  return isAnothers || isOfThing || isGiven ? undefined : { from, to };
}

/**
 * Whether a name can be the person's in spite of the admission. One before it must not be a label
 * ("Arsenal fan"), and one after it must be remembered or guessed ("oh it's Priya", "Tom I think").
 */
export function outlivesAdmission(tokens: Token[], admission: Span, { from, to }: Span): boolean {
  const last = tokenAt(tokens, to - 1);
  const next = last.endsPhrase ? '' : tokenAt(tokens, to).key;
  if (isRole(next) || next === 'introduced' || (to > from + 1 && ANYONE.has(last.key))) return false;
  if (to <= admission.from) return true;
  const between = keysOf(tokens, admission.to, from);
  if (between !== '') return RECALLED.test(between) || BEFORE_GUESS.test(between);
  // "What's his name, Gideon" answers itself.
  const isAsked = /(?:^| )what(?:'s| is| was) /.test(keysOf(tokens, admission.from, admission.to));
  const after = keysOf(tokens, to, to + 2);
  return isAsked || AFTER_GUESS.test(after) || (last.isCapital && /^s?he\b/.test(after));
}
