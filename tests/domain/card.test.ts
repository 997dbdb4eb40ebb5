import { BLANK_CARD, cardRules, validFields } from '@/domain/card';
import { cardForm } from '@/domain/limits';

const inCode = (fields) =>
  validFields(cardRules('GB'), { ...BLANK_CARD, name: 'Lee', ...fields }, BLANK_CARD);

test.each([
  'lee@gmail. com',
  'lee@gmail.',
  'lee@gmail,com',
  'lee@p',
  'lee@park.c',
  'lee@park..com',
  'lee,p@park.com',
])('the address %j is left out', (email) =>
  expect(inCode({ email })).toEqual({ name: 'Lee', phone: '', email: '' }),
);

test.each(['lee@gmail.com', "l.o'neil+app@mail.park.co.uk", 'zoë@bücher.example', '王@例子.中国'])(
  'the address %j is kept',
  (email) => expect(inCode({ email }).email).toBe(email),
);

test.each([
  ['+4', ''],
  ['+44 20', ''],
  ['+44 20 7946 0958', '+44 20 7946 0958'],
])('the phone %j stands in the code as %j', (phone, held) => expect(inCode({ phone }).phone).toBe(held));

test('a card that was stored half typed still opens', () => {
  const card = { name: 'Lee', phone: '+4', email: 'lee@gmail.' };
  expect(cardForm.parse(card)).toEqual(card);
});
