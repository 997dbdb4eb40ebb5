/** "At the wedding" may mean the notebook's Spring wedding. */
import { isAboutMeeting } from './meeting';
import { findByPart, type PartMatch } from './mentions';
import type { PlacePhrase } from './placePhrase';
import { MEALS_AND_TIMES, NOWHERE } from './placeWords';
import type { Reading } from './reading';
import { keysOf, tokenAt, type Span, type Token } from './tokens';
import type { Known } from './types';
import { isOrdinary } from './wordKinds';

function isCommonWord({ key, isLower }: Token): boolean {
  return (isLower && isOrdinary(key)) || NOWHERE.has(key) || MEALS_AND_TIMES.has(key);
}

/** One ordinary word tells only at an end of the name, so "at the door" is not the Blue Door Cafe. */
function isTelling(tokens: Token[], phrase: PlacePhrase, { opens, closes }: PartMatch): boolean {
  const { key } = tokenAt(tokens, phrase.from);
  if (NOWHERE.has(key) || (MEALS_AND_TIMES.has(key) && !phrase.hasArticle)) return false;
  const isAt = tokenAt(tokens, phrase.at).key === 'at';
  return isAt ? closes || (opens && phrase.hasArticle) : closes && phrase.hasArticle;
}

/** The known names that the phrase is a telling part of, by its longest part that has any. */
export function findPartlyNamed(
  reading: Reading,
  name: Span | undefined,
  phrase: PlacePhrase,
  known: Known,
): PartMatch[] {
  const { tokens } = reading;
  const { at, from, to, runEnd } = phrase;
  // "Lives in Berlin" is not about the Berlin offsite.
  if (tokenAt(tokens, at).key === 'in' && !isAboutMeeting(reading, name, at)) return [];
  // A capital or a figure after the part makes it another name: "the Blue Door Theatre".
  for (let end = runEnd; end > from && (end >= to || tokenAt(tokens, end).isLower); end--) {
    const first = tokenAt(tokens, from);
    const isOneWord = end === from + 1 && isCommonWord(first);
    if (isOneWord && end < to) break;
    const found = findByPart(
      keysOf(tokens, from, end),
      known,
      (match) => !isOneWord || isTelling(tokens, phrase, match),
    );
    if (found.length > 0) return found;
  }
  return [];
}
