/** Words that say who someone is, and words that are also names. */
import { setOf } from './grammarWords';

export const ABBREVIATED_TITLES = setOf(`
  dr mr mrs ms mx prof rev st fr sr sra capt sgt lt col gen hon mme mlle md mohd pr rt maj cllr`);

/** Part of the name when they come before one. */
export const TITLES = setOf(`
  ${[...ABBREVIATED_TITLES].join(' ')} doctor professor mister miss sir dame lady lord father sister brother
  pastor reverend rabbi imam captain coach aunt auntie aunty uncle grandma grandpa granny president senator
  judge general sheikh madam madame monsieur mademoiselle colonel major sergeant lieutenant admiral commander
  inspector detective governor mayor councillor count countess baron baroness queen emperor deacon elder`);

export const SUFFIXES = setOf('jr sr jnr snr ii iii iv phd md esq');

/** Lower-case words inside a name. They count only on the way to another name word. */
export const PARTICLES = setOf(`
  van von der den de del dela delos della delle di da das do dos du la le las los ter ten te op zu zur af av
  al el bin bint binti ben ibn abu ap mac mc ni nic ní ó ua y e`);

export const PAIR_WORDS = setOf('and & und och et og');

export const ANYONE = setOf(`
  man woman guy lady girl boy person bloke chap fellow fella gentleman dude lad lass gal someone somebody`);

export const ROLES = setOf(`
  ${[...ANYONE].join(' ')} kid child couple friend mate buddy pal neighbour neighbor colleague coworker
  co-worker boss cousin sister brother mother father mum mom dad parent aunt auntie uncle wife husband partner
  son daughter niece nephew grandma grandpa granny grandad granddad grandmother grandfather grandson
  granddaughter stepdad stepmum stepmom twin girlfriend boyfriend fiancé fiancée fiance fiancee flatmate
  roommate housemate classmate teammate landlord landlady tenant bride groom bridesmaid host hostess guest
  waiter waitress bartender barman barmaid barista chef cook baker butcher driver teacher tutor lecturer
  professor student doctor gp nurse midwife vet medic paramedic surgeon physio coach instructor trainer singer
  drummer dj actor actress dancer painter writer author poet editor reporter potter owner manager director
  founder cofounder ceo cto intern assistant secretary clerk client customer rep agent engineer developer
  designer programmer analyst architect accountant consultant lawyer solicitor barrister attorney judge banker
  officer soldier pilot plumber builder carpenter mechanic gardener farmer cleaner nanny babysitter childminder
  postman handyman hairdresser barber tailor runner swimmer climber walker player fan vicar priest pastor
  minister volunteer organiser organizer leader speaker researcher recruiter producer realtor captain guide
  worker carer counsellor counselor translator investor entrepreneur firefighter librarian sommelier
  caretaker janitor roofer plasterer joiner decorator lifeguard treasurer cashier paralegal surveyor optician
  marketer copywriter freelancer salesman saleswoman policeman policewoman fireman spokesman spokeswoman
  comedian historian sculptor illustrator animator conductor composer chiropractor osteopath dietitian
  headteacher principal supervisor mentor apprentice hubby missus bestie regular widow widower
  godfather godmother stepson stepdaughter stepbrother stepsister roomie goalkeeper goalie referee umpire
  veteran retiree graduate trainee coder blogger vlogger youtuber influencer busker roaster welder
  tiler glazier locksmith courier trucker cabbie concierge doula masseuse sailor surfer skier hiker
  golfer knitter rapper chairman chairwoman coordinator executive advisor adviser broker trader`);

/** Said alone after a name, these describe the person. */
export const TRAITS = setOf(`
  tall bald blonde blond bearded beard glasses tattoos redhead curly funny friendly lovely nice quiet shy
  vegan vegetarian retired pregnant single married divorced widowed twins yoga pilates
  english british scottish welsh irish american canadian australian aussie kiwi french german dutch spanish
  italian portuguese brazilian mexican swedish norwegian danish finnish polish czech greek turkish russian
  ukrainian romanian hungarian swiss belgian austrian indian pakistani chinese japanese korean vietnamese
  filipino nigerian kenyan ghanaian egyptian iranian colombian argentinian african asian european arabic
  jewish muslim catholic hindu buddhist`);

/** What has a name without being the person met. */
export const NAMED_THINGS = setOf(`
  dog dogs puppy cat cats kitten horse parrot rabbit spaniel labrador terrier poodle baby band company firm
  startup business shop cafe café bar pub restaurant place town village book podcast app boat game something`);

/** What a remark may be about, and so may open a sentence as a name does. */
export const TOPICS = setOf(`
  birthday number phone mobile email surname nickname hair work job family party dinner lunch house home
  hobby favourite favorite sorry thanks ask tell call text invite thank`);

/** Names too, but only where nothing is said after them. */
export const LONE_NAME_WORDS = setOf('said her than mean means');

/** Ordinary words that are also given names, surnames, or syllables of romanised names. */
export const NAME_WORDS = setOf(`
  amber angel april aria art ash atlas august autumn basil bill blaze blossom bob brook buck bud buddy carol chase
  cherry chip chuck clay cliff clover coral crystal curt daisy dawn dean don drew duke earl ebony emir faith
  fern flora frank gale gene ginger glen grace grant guy harmony harry hazel heath heather holly honey hope
  hunter ion iris ivy jack jade jay john joy junior ken kit lance laurel lily maria marina mark martin mason
  mat matt max maxim may meg melody mercy mike miles misty nick nil norm olive opal pat patty pearl peg penny
  peter pierce pip poppy prince princess ray reed rich river rob robin rod roman rose rosemary ruby rusty saga
  sage sally sandy scarlet shams sheikh sherry sierra sky sue sultan summer sunny victor violet viola wade warren will
  willow wren
  abbey blessing brandy bunny candy charity constance derrick destiny dolly felicity jasmine jean kitty paddy
  patience precious prudence raven serenity spike trinity valentine woody
  dick christian cam chad dale hank jenny josh jimmy johnny kirk lacy randy reg rex sonny teddy temperance
  tommy tony troy verity
  archer arias baker ball banks barber bell berry best binder bird bishop black bond bonnet booth bravo brewer
  bridges brooks brown burns bush butler carpenter cook cooper cox crane cross day drake evens fields finch fisher
  ford foster fowler fox frost fuller gates gentile gold gray green grey grove hale hall hardy hart hill hood
  hunt king knight lamb lane law levy little long lopes love lovely butcher lynch marks marsh marshal miller mills moon moss
  page park parks peters pope porter potter powers price rice rivers sharp shepherd short smith snow sparks steel
  stone strong swift tanner thatcher turner villa walker wall ward waters weaver weeks wells welter west white
  winter winters wise wolf wood woods wright young
  an bun can chin chow dam den din do gang go goo ha he ho kiss lee lie low ma no o oh ok u pang pen pop ram rim sang
  sat say shin sin so son song sow sun sung tan tang thy ting toy uhm um van wan wit won woo yang yen`);
