/** The English vocabulary by which a spoken sentence is split into a name and a detail. */

const words = (list: string): ReadonlySet<string> => new Set(list.trim().split(/\s+/));

/** "Meet" is missing on purpose: it is a given name. */
export const LEAD_IN =
  /^(?:(?:please )?(?:add|remember)(?: a new person| new person| person)?|(?:this|that|it)(?: is|['’]s| was)|(?:(?:today |so )?(?:i|we)(?:['’]ve| have)? )?(?:just )?met|(?:(?:his|her|their|the) )?name(?: is|['’]s| was)|(?:he|she|they)(?: is| are|['’]s|['’]re) called|new person)[,:]? /i;

export const TITLES = words(`
  dr mr mrs ms mx prof rev st fr sr sra capt sgt lt col gen hon mme mlle md mohd pr rt maj cllr`);

export const SUFFIXES = words('jr sr jnr snr ii iii iv phd md esq');

/** Lower-case words inside a name. They count only on the way to another capitalised word. */
export const PARTICLES = words(`
  van von der den de del dela della delle di da das do dos du la le las los ter ten te op zu zur af av
  al el bin bint binti ben ibn abu ap mac mc ni nic ní ó ua y e i and &`);

export const PRONOUNS = words(`
  he she they he's she's they're he'll she'll they've we we're who who's whose his her their my our`);

export const PREPOSITIONS = words('from at in with on near via through next');

export const ARTICLES = words('the a an');

/** Other words that start a remark and are never part of a name. */
export const OPENERS = words(`
  is was are were isn't wasn't has had have hasn't does doesn't didn't did can can't cannot would won't
  used just also really always never still once recently currently originally formerly now very only
  often sometimes apparently grew went ran rode made built wrote sang swam taught brought bought sold met
  knew sat spoke told gave took came got left lost won flew drove wore spent found kept studied worked
  lived moved married retired born friend friends two three four five`);

/** Verbs that are no one's name, so they split a sentence even where capitals give no clue. */
export const VERBS = words(`
  acts adores bakes breeds brews builds buys carves climbs coaches codes collects comes composes cooks
  cycles dances designs directs dives draws drinks drives eats edits enjoys farms fishes fixes flies
  fosters gardens gets gives goes grows hates helps hikes hosts juggles keeps knits knows leads learns
  likes lives looks loves makes manages needs organises organizes owns paints performs photographs plans
  plays practices practises prefers programs races raises reads recommends remembers repairs researches
  restores rides rows runs sails says sells sews sings sits skates skis speaks studies supports surfs
  swims takes talks teaches tells thinks trains translates travels tutors visits volunteers walks wants
  watches wears works writes`);

/** A sentence that opens with one of these describes someone whose name is not known. */
export const DESCRIBERS = words(`
  the a an that this some someone somebody my our his her their he she they he's she's i we it at in on
  from with tall short old older young younger little big nice funny friendly quiet loud bald blond blonde
  bearded red blue green black white grey gray pink yellow purple dark curly new other another lovely`);

/** "Woman in the hat" is one description, though "Guy keeps bees" is a name and a detail. */
export const ROLES = words(`
  man woman guy lady girl boy kid child person people couple friend bloke chap fellow gentleman dude
  neighbour neighbor colleague cousin sister brother mother father mum mom dad aunt uncle wife husband
  bride groom bridesmaid waiter waitress bartender barman barista photographer driver teacher doctor
  nurse coach instructor trainer singer drummer owner host manager receptionist stranger student`);

/** Signs of another language, in which an English-looking word proves nothing. */
export const FOREIGN = words(`
  en de del el la las los le les un una une uno des du deux trois dans chez avec aux et est es con por
  para que em um uma dois und der die das ein eine einen aus mit im ist een het og och il di`);
