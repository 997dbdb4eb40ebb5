import { findFacts } from '@/domain/sentence/understand';

const named = (...names) => names.map((name) => ({ id: `id of ${name}`, name }));
// A Thursday.
const KNOWN = {
  today: '2027-06-10',
  region: 'GB',
  places: named('Corner Café', 'The Gym', "St Mary's", 'CrossFit', 'London', 'Зал', 'Work', 'Park'),
  gatherings: named("Ana & Raj's wedding", 'Friday Club'),
};

/** A fact in a few words. One that is only offered ends in a question mark. */
function show(fact) {
  const { kind, isSure, id, ...values } = fact;
  return `${id === null ? 'new ' : ''}${kind} ${Object.values(values).flat().filter(Boolean).join('/')}${isSure ? '' : '?'}`;
}

// Model-labelled.
test.each([
  ['Ravi keeps bees'],
  ['I met Luis at the corner cafe', 'place Corner Café'],
  ['At the corner cafe', 'place Corner Café'],
  ['At Corner Cafe I met Luis, he does the crossword', 'place Corner Café'],
  ['Luis at the gym', 'place The Gym'],
  ['Ravi keeps bees, met him at saint marys', "place St Mary's"],
  ['Ravi keeps bees, we met at cross fit', 'place CrossFit'],
  ['I met a guy called Ravi at the gym he keeps bees', 'place The Gym'],
  ['met luis at the gym great guy', 'place The Gym'],
  ['Met her at Зал', 'place Зал'],
  ['Sam works at the gym', 'place The Gym?'],
  ['Sam from the gym', 'place The Gym?'],
  ['I met Sam who trains at the gym', 'place The Gym?'],
  ['I met Luis, barista at Corner Cafe', 'place Corner Café?'],
  ['Sam met his wife at the gym', 'place The Gym?'],
  ["I've never met her at the gym", 'place The Gym?'],
  ['Sam saw Oasis at the gym', 'place The Gym?'],
  ['I was at Corner Cafe yesterday and I met Luis', 'place Corner Café', 'day 2027-06-09'],
  ['Jack London writes novels'],
  ['Sam Park does work on boats'],
  ['Met Priya at a conference'],
  ["Met Meera at Ana and Raj's wedding", "gathering Ana & Raj's wedding"],
  ['Met Meera at Friday Club', 'gathering Friday Club'],
  ['Met Omar at the climbing wall, he sets routes', 'new place Climbing wall?'],
  ['I met Omar at Blue Bottle yesterday', 'new place Blue Bottle?', 'day 2027-06-09'],
  ['Met Inês in Porto', 'new place Porto?'],
  ['Met Omar at lunch'],
  ['Omar is good at the piano'],
  ['Met Ingrid in the red scarf'],

  ['Grace Sat next to me at lunch vegan marathon runner'],
  ['met grace at dinner big cricket fan'],
  ['Met Grace at half past six'],
  ['Met Grace at the coffee break'],
  ['met grace at the breakfast club', 'new place Breakfast club?'],
  ['Met Grace at Midnight Espresso', 'new place Midnight Espresso?'],
  ['met grace at the climbing wall vegan marathon runner', 'new place Climbing wall?'],
  ['met grace at the bakery big cricket fan', 'new place Bakery?'],
  ['met grace at waitrose great laugh', 'new place Waitrose?'],
  ['Met Grace at Blue Bottle big cricket fan', 'new place Blue Bottle?'],
  ['Met Grace at Victoria station', 'new place Victoria station?'],
  ['met grace at the natural history museum', 'new place Natural history museum?'],
  ['met grace at pottery red hair big laugh'],

  ["Didn't catch his name, at the gym yesterday", 'place The Gym', 'day 2027-06-09'],
  ['? At Blue Bottle, tall', 'new place Blue Bottle?'],
  ['Missed his name, came with Tom and Jess'],
  ['Met Omar at. Blue Bottle', 'new place Blue Bottle?'],
  ['Sam. his number is 07700. 900123', 'phone 07700 900123'],

  ['Met Sarah yesterday at the gym', 'place The Gym', 'day 2027-06-09'],
  ['Yesterday at the gym', 'place The Gym', 'day 2027-06-09'],
  ['Last night I ran into Dev', 'day 2027-06-09'],
  ['Met Dev the day before yesterday', 'day 2027-06-08'],
  ['Met Dev three days ago', 'day 2027-06-07'],
  ['Met Dev on Friday', 'day 2027-06-04'],
  ['Met Dev on Tuesday', 'day 2027-06-08'],
  ['Met Dev last Thursday', 'day 2027-06-03'],
  ['Met Dev on the 3rd of May', 'day 2027-05-03'],
  ['Dev got engaged yesterday', 'day 2027-06-09?'],
  ['Met Dev today'],
  ['Dev is moving on Friday'],
  ['Dev swims every Monday'],
  ['Meeting Dev tomorrow'],

  ['His number is 07700 900123', 'phone 07700 900123'],
  ["Ravi's number is +44 7700 900123.", 'phone +44 7700 900123'],
  ['her mobile is oh seven seven double oh nine hundred one two three', 'phone 07700900123'],
  ['call him on plus one two oh two five five five oh one forty two', 'phone +12025550142'],
  ['Phone (202) 555-0142, two kids', 'phone (202) 555-0142'],
  ['number is oh seven seven double oh nine hundred one two three, two kids', 'phone 07700900123'],
  ['Number 07700 900123, 3 kids', 'phone 07700 900123'],
  ['Ravi 020 7946 0123', 'phone 020 7946 0123?'],
  ["Ravi, his wife's number is 07700 900123", 'phone 07700 900123?'],
  ['Ravi lives at number 42'],
  ['Her membership number is 02079460123'],

  ['her birthday is the 3rd of May', 'birthday 5/3'],
  ["Tom's birthday is May the twenty first", 'birthday 5/21'],
  ['Born on the third of May nineteen ninety two', 'birthday 5/3/1992'],
  ['born June 1st two thousand and four', 'birthday 6/1/2004'],
  ['Sam turns 40 on the 3rd of May', 'birthday 5/3'],
  ['Birthday 3/5/1990', 'birthday 5/3/1990'],
  ['Birthday is February 29th', 'birthday 2/29'],
  ['Birthday 3 May, 20 years at sea', 'birthday 5/3'],
  ["It's her birthday today", 'birthday 6/10'],
  ['Her birthday was yesterday', 'birthday 6/9'],
  ['Her birthday is on Saturday', 'birthday 6/12?'],
  ['Her birthday is in May'],
  ['Her birthday is the 31st of April'],
  ['Born 3 May 2090'],
  ["Her son's birthday is the 3rd of May"],
  ['Her daughter was born on the 3rd of May'],

  ['Tom and Jess just moved here', 'pair Tom/Jess?'],
  ['I met Tom Reed and Jess Okafor, they sail', 'pair Tom Reed/Jess Okafor?'],
  ['Ravi knows Tom and Jess'],
  ['Tom and his wife keep goats'],
])('finds the facts in "%s"', (text, ...facts) => {
  expect(findFacts(text, KNOWN).map(show)).toEqual(facts);
});

describe('a part of a known name', () => {
  const known = {
    ...KNOWN,
    places: named('Blue Door Cafe', 'Central Library', 'Home Depot', 'Piano Bar', 'West End', 'London'),
    gatherings: named(
      'PyCon 2027',
      'Spring wedding',
      'Team lunch',
      'Beach wedding',
      'Old wedding',
      'London Marathon',
      'Berlin offsite',
    ),
  };

  test.each([
    ['I met Noor at PyCon she does security', 'gathering PyCon 2027?'],
    ['i met noor at py con security researcher', 'gathering PyCon 2027?'],
    ['I met Noor at PyCon 2027', 'gathering PyCon 2027'],
    ['I met Noor at PyCon 2025', 'new place PyCon 2025?'],
    ['Met Noor at the Blue Door', 'place Blue Door Cafe?'],
    ['met noor at the blue door vegan marathon runner', 'place Blue Door Cafe?'],
    ['Met Noor in the library', 'place Central Library?'],
    ['Met Noor at the wedding', 'gathering Spring wedding?', 'gathering Beach wedding?'],
    ['Met Noor at the lunch', 'gathering Team lunch?'],
    ['Met Noor at Blue Bottle, she spoke at PyCon', 'gathering PyCon 2027?', 'new place Blue Bottle?'],
    ['Met Noor at the Blue Door Theatre', 'new place Blue Door Theatre?'],
    ['met noor at the blue bottle', 'new place Blue bottle?'],
    ['Met Noor at the door', 'new place Door?'],
    ['Met Noor in London', 'place London'],
    ['Met Noor at a wedding'],
    ["Met Noor at Tom's wedding"],
    ['Met Noor at lunch'],
    ['Met Noor at the end'],
    ['Met Noor in the spring'],
    ['Noor works at home'],
    ['Noor is good at the piano'],
    ['Noor lives in Berlin'],
  ])('in "%s"', (text, ...facts) => {
    expect(findFacts(text, known).map(show)).toEqual(facts);
  });
});

test('a known place comes with its id', () => {
  expect(findFacts('at the gym', KNOWN)).toEqual([
    { kind: 'place', id: 'id of The Gym', name: 'The Gym', isSure: true },
  ]);
});

test('a date in figures is read in the order of the region', () => {
  expect(findFacts('Birthday 3/5/1990', { ...KNOWN, region: 'US' }).map(show)).toEqual(['birthday 3/5/1990']);
});
