import { links, sqlite } from './device';
import { edit, meet } from './errands';
import { launch, leaveApp, pass, press, returnToApp, screen, type } from './harness';

const connects = () =>
  [...sqlite.open][0].connection.exec('SELECT type, occurredOn FROM connect')[0]?.values ?? [];
const offer = () => screen.queryByText(/^Did you /);

async function meetRavi(phone) {
  await launch();
  await meet('Ravi');
  await edit(() => type('Phone', phone));
}

test('two numbers ask which', async () => {
  await meetRavi('415-555-0132 415-555-0199');
  await press('Text');
  expect(links.opened).toEqual([]);
  await press('415-555-0199');
  expect(links.opened).toEqual(['sms:4155550199']);
  expect(screen.queryByText('Text which number?')).toBeNull();
});

test.each([
  ['Call', 'tel', 'call'],
  ['Text', 'sms', 'message'],
])(
  'coming back from %s offers to log it in one tap, on the day it was made',
  async (button, scheme, kind) => {
    await meetRavi('+49 7071/123456');
    await press(button);
    expect(links.opened).toEqual([`${scheme}:+497071123456`]);
    expect(offer()).toBeNull();
    await leaveApp();
    jest.setSystemTime(new Date('2027-03-11T08:00:00'));
    await returnToApp();
    await press(`Log ${kind}`);
    expect(connects()).toEqual([[kind, '2027-03-10']]);
    await press('Undo');
    expect(connects()).toEqual([]);
    await leaveApp();
    await returnToApp();
    expect(offer()).toBeNull();
  },
);

test('a call that was cancelled, or could not be placed, is not offered', async () => {
  await meetRavi('555-0132');
  await press('Call');
  expect(links.opened).toEqual(['tel:5550132']);
  await pass(120_000);
  links.canOpen = false;
  await press('Call');
  await leaveApp();
  await returnToApp();
  expect(offer()).toBeNull();
});
