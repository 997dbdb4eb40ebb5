/** The closed classes of English, and enough of other languages to tell them from names. */

export const setOf = (list: string): ReadonlySet<string> => new Set(list.trim().split(/\s+/));

export const SUBJECTS = setOf(`
  i we he she they it i'm i've i'd i'll we're we've he's she's they're it's he'd she'd he'll she'll they've
  they'll you're you've hes shes who who's whose whom that that's which there there's here here's you`);

export const DETERMINERS = setOf(`
  the a an this that these those my our his her their your its some another any every each no both`);

export const PREPOSITIONS = setOf(`
  from at in with on near via through of to for by about into as like over under behind beside opposite
  after before during since until without across around outside inside between against next despite off up out
  above below among along toward towards upon within throughout unlike alongside beyond besides`);

export const AUXILIARIES = setOf(`
  is was are were isn't wasn't aren't has had have hasn't hadn't does doesn't didn't did don't cannot can't
  would wouldn't could couldn't should must might won't been being isnt doesnt`);

export const MODALS = setOf('will may can');

/** These take a past form after them: "gets paid", "seems tired". */
export const LINKING_VERB = /^(?:gets|seems|looks|feels|sounds|stays|remains|appears|becomes)$/;

export const IRREGULAR_PASTS = setOf(`
  said went ran rode made built wrote sang swam taught brought bought sold met knew sat spoke told gave took
  came got left lost won flew drove wore spent found kept grew became began broke chose drew fell felt fought
  forgot held heard led paid put read rose saw sent set shot stood thought threw understood ate drank quit
  lent meant slept woke caught hit let born shook laid stuck struck threw hid blew tore swore fled sought
  dealt fed dug froze stole sank rang withdrew overcame undertook oversaw awoke arose`);

export const ADVERBS = setOf(`
  just also always never still once now very only often sometimes soon then again already later too not
  almost even ever quite rather maybe perhaps however first last super so well kind sort yet instead alone newly`);

export const CONNECTIVES = setOf(`
  and but or because if when while where what how why though although than me him them us someone somebody
  something everyone nobody aka ex myself himself herself themselves whereas unless whether nor`);

export const WEEKDAYS = setOf('monday tuesday wednesday thursday friday saturday sunday');

export const TIME_WORDS = setOf(`
  today yesterday tonight tomorrow earlier morning afternoon evening night week weekend month year ago days
  weeks ${[...WEEKDAYS].join(' ')} january february july september october november december`);

// prettier-ignore
export const NUMBERS: ReadonlyMap<string, number> = new Map(Object.entries({
  zero: 0, one: 1, two: 2, three: 3, four: 4, five: 5, six: 6, seven: 7, eight: 8, nine: 9, ten: 10,
  eleven: 11, twelve: 12, thirteen: 13, fourteen: 14, fifteen: 15, sixteen: 16, seventeen: 17, eighteen: 18,
  nineteen: 19, twenty: 20, thirty: 30, forty: 40, fifty: 50, sixty: 60, seventy: 70, eighty: 80, ninety: 90,
}));

/** Small words of German, Dutch, Nordic and Romance languages that are neither English nor a name. */
export const FOREIGN = setOf(`
  ich wir sie mein meine unser unsere ein eine einen einem einer ist sind und aus mit im beim vom zum habe
  nicht auch heute gestern heißt dem sich für auf wurde
  ik wij hij zij mijn een het heeft uit niet heet
  jag han hon är och ett från har på att som inte heter det jeg hun og fra
  je il elle mon une les est et dans chez avec aux deux trois qui pas j'ai c'est s'appelle
  ella una es con por para que tiene hoy ayer muy llama su sus este esta
  eu ele ela meu minha uma é não tem em com hoje ontem foi dois os ao na
  lui lei mio è che gli oggi ieri questo questa sono`);
