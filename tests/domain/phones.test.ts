import { phoneProblem, readNumbers } from '@/domain/phones';

const dialled = (field, region) => readNumbers(field, region).map((number) => number.dialled);

describe.each(['US', 'FR', 'DE', 'GB', 'SG', 'IN', null])('on a phone in %s', (region) => {
  test.each([
    ['+49 7071/123456', '+497071123456'],
    ['+421 905/123 456', '+421905123456'],
    ['(+44) (0)20 7946 0958', '+442079460958'],
    ['+44 (0)20 7946 0958', '+442079460958'],
    ['+39 06 6988 1234', '+390669881234'],
    ['415 555 0132 (2nd phone)', '4155550132'],
    ['415 555 0132 2nd phone', '4155550132'],
    ['cell 2: 415 555 0132', '4155550132'],
    ['415-555-0132 415-555-0199', '4155550132', '4155550199'],
    ['415 555 0132 415 555 0199', '4155550132', '4155550199'],
    ['415 555 0132, 415 555 0199', '4155550132', '4155550199'],
    ['202 555 0143 / 202 555 0199', '2025550143', '2025550199'],
    ['+33 6 39 98 00 01 +44 20 7946 0958', '+33639980001', '+442079460958'],
    ['+1 415 555 0132 / 555-0199', '+14155550132', '5550199'],
    ['555-0132 or 555-0199', '5550132', '5550199'],
    ['1-800-FLOWERS', '18003569377'],
    ['1-800-GO-FEDEX', '18004633339'],
    ['0171 234 800 private', '0171234800'],
    ['415-555-0132-WORK', '4155550132'],
    ['(+33) 6.39.98.00.01', '+33639980001'],
    ['Mobile: (202) 555-0143 ext. 12345', '2025550143'],
    ['+1 415 555 0132,,1234#', '+14155550132'],
    ['030/23125 000', '03023125000'],
    ['0049 171 1234567', '00491711234567'],
    ['\u202a+1 (415) 555\u20110132\u202c', '+14155550132'],
    ['555-0132', '5550132'],
    ['112', '112'],
    ['٠٦٣٩٩٨', '063998'],
    ['＋８１ ３ １２３４ ５６７８', '+81312345678'],
    ['5550132?body=hello&x=1', '5550132'],
  ])('%j', (field, ...numbers) => {
    expect(dialled(field, region)).toEqual(numbers);
    expect(phoneProblem(field, region)).toBeUndefined();
  });

  test.each(['ask in 2027', '+4', '+44 20', 'room 12', '*21*555#', '41555501324155550199'])(
    '%j has no number',
    (field) => {
      expect(dialled(field, region)).toEqual([]);
      expect(phoneProblem(field, region)).toMatch(/^No phone number can be read/);
    },
  );
});

test('one number written twice is one choice, and an empty field is no problem', () => {
  expect(dialled('06 39 98 00 01, +33639980001', 'FR')).toEqual(['+33639980001']);
  expect(phoneProblem(' ', 'FR')).toBeUndefined();
});

test.each([
  ['415 555 0132 9-5', ['4155550132']],
  ['415 555 0132 (202) 555-0143', ['4155550132', '2025550143']],
  ['020 7946 0958', ['02079460958']],
])('digits after a whole number are not run into it: %s', (field, dialled) => {
  expect(readNumbers(field, 'US').map((number) => number.dialled)).toEqual(dialled);
});
