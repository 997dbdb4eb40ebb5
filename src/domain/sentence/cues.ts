/** The phrases that lead up to a name. Each is matched against the words just before one. */
import { setOf } from './grammarWords';
import { ANYONE } from './peopleWords';
import { keysOf, type Token } from './tokens';

const LONGEST_CUE = 12;
const ending = (pattern: string): RegExp => new RegExp(`(?:^| )(?:${pattern})$`);

const SPEAKER = `(?:(?:and |so )?(?:i|we)(?:'ve|'m|'re)? )?(?:(?:have|had|was|were|am|been|got|just|also|finally|then|actually|literally) ){0,3}`;
const MET = `met(?: up)?(?: with)?|^(?:me|myself) and|(?:i'm|we're) meeting|(?:ran|run|bumped) into|came across|caught up with|saw|introduced to|(?:talk|chatt?)(?:ed|ing) (?:to|with)|(?:spoke|speaking) (?:to|with)|(?:had|having) a (?:chat|talk) with|to (?:meet|know)|(?:nice|good|great|lovely) (?:to meet|meeting)`;
/** Things that are done to people and not to places. */
const DEALT_WITH = `(?:^|(?:i|we|just) )(?:helped|interviewed|hired|thanked|phoned|rang|emailed|texted|invited)|(?:served|taught|treated) by|(?:thanks|lift) to|(?:borrowed(?: \\S+){1,3}|heard|recommendation|tip|advice|message|text) from`;
const SOMEONE = `(?:like )?(?:(?:a|an|this|some|the) )?(?:${[...ANYONE].join('|')})`;
const NAMED = `(?:and )?(?:(?:who|that|he|she|they)(?:'s|'re)? )?(?:(?:is|was|are) )?(?:called|named|(?:goes )?by the name(?: of)?|goes by)`;
const NAME_IS = `(?:and )?(?:i think )?(?:(?:his|her|their|the|whose) )?(?:first |full )?(?:name(?: is|'s| was| of|s are)|(?:his|her) names?)(?: something like| like)?|(?:(?:everyone|they|people|we) )?calls? (?:him|her|them|himself|herself)|(?:s?he )?introduced (?:him|her)self as`;
const THIS_IS = `(?:i think )?(?:this one|that one|this|that|it|here|there)(?: is|'s| was)|say (?:hi|hello) to`;
const COMMAND = `(?:(?:can|could) you )?(?:please )?(?:(?:i )?(?:need to|want to|must|gotta|should) )?(?:add|adding|log|remember|save|note|don't forget)(?: down| that)?(?: (?:a )?(?:new )?(?:person|contact|friend))?|(?:a )?new (?:person|contact|entry)|note to self|(?:quick |make a )?note(?: about| on| for| that)?|name|meet`;
const FOREIGN = `das ist|dit is|det här är|c'est|voici|est[ea] (?:es|é)|quest[oa] è|conocí a|(?:eu )?conheci(?: [oa])?|j'ai rencontré|ho conosciuto|(?:jag )?träffade|(?:(?:er|sie) )?heißt|(?:(?:han|hon|hun) )?heter|se llama|(?:(?:il|elle) )?s'appelle|si chiama|chama-se`;

export const CUES = {
  met: ending(`${SPEAKER}(?:${MET})`),
  /** A meeting whose words are worth keeping, as in "sat next to". */
  sharedMoment: ending(
    `(?:sat|sitting|seated|stood|standing|queued) (?:next to|beside|by|with|opposite|behind|across from|in front of)|${DEALT_WITH}|(?:coffee|lunch|dinner|drinks?|breakfast|brunch|tea|beer|pint|walk|chat|talk|conversation|call|meeting|interview|lesson|i'm|i was|hands|danced|played|ran|climbed|paired|partnered|out|\\w+ time) with`,
  ),
  /** What comes next is a clause, and so opens with its subject. */
  reported: ending(`that|(?:found|turns|turned) out|heard|learn(?:ed|t)|think|guess|believe|know|because`),
  introduced: ending(`introduced (?:me|us) to`),
  someone: ending(`(?:there(?:'s| is| was) )?${SOMEONE}`),
  named: ending(NAMED),
  nameIs: ending(`${NAME_IS}|${FOREIGN}`),
  thisIs: ending(THIS_IS),
  command: ending(COMMAND),
  copula: ending(`(?:s?he )?(?:is|was)|are|s?he's`),
  correction: ending(
    `(?:(?:no|sorry|wait|oops|actually|or rather|i mean|i meant|make that|scratch that) ){0,3}(?:no|sorry|wait|or rather|i mean|i meant|make that|scratch that)(?: actually)?(?: it's)?`,
  ),
  ownership: ending(`(?:has|have|got|with|owns|had|and) (?:a|an|one|two|his|her|their)(?: \\S+){1,3}`),
};

/** Sounds that mean nothing wherever they stand. */
export const HESITATIONS = setOf(
  'um umm ummm uh uhh uhm er erm err hmm hmmm hm mm mmm mhm mm-hmm uh-huh ah ahh eh äh ähm euh',
);

export const OPENING_FILLERS = setOf(`
  ok okay so well right oh hi hey hello yeah yes yep alright anyway and like now basically actually also then
  wow ooh gosh please today alrighty righto anyways yup okey omg ugh oops whoa`);

export const FILLER_PHRASES = setOf(
  "you_know let's_see let_me_see let_me_think all_right hang_on hold_on turns_out i_mean quick_one before_i_forget my_god my_gosh next_up one_more another_one",
);

/** How many words of the cue stand just before `index`; 0 when it is not there. */
export function cueBefore(cue: RegExp, tokens: Token[], index: number): number {
  const match = cue.exec(keysOf(tokens, index - LONGEST_CUE, index));
  return match ? match[0].trim().split(' ').length : 0;
}
