import type { Fact } from './draft';
import type { Reader } from './draftSpeech';
import type { Gathering } from './model';
import type { Known } from './sentence/types';
import { findFacts, splitAt, understand } from './sentence/understand';

/** Reads sentences against one notebook. Load this with `import()`. */
export function createReader(known: Known & { gatherings: Gathering[] }): Reader {
  const gatherings: Gathering[] = known.gatherings;
  return {
    split: (sentence) => understand(sentence, known),
    splitAt,
    findFacts: (text) =>
      findFacts(text, known).flatMap(({ isSure, ...found }): { fact: Fact; isSure: boolean }[] => {
        if (found.kind !== 'gathering') return [{ fact: found, isSure }];
        const gathering = gatherings.find(({ id }) => id === found.id);
        return gathering ? [{ fact: { kind: 'gathering', ...gathering }, isSure }] : [];
      }),
  };
}
