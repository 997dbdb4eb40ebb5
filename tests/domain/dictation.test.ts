import * as fc from 'fast-check';
import { isListening, SILENT, stepDictation } from '@/domain/dictation';
import { nearestLanguage } from '@/domain/speechLanguage';
import { END, error, final, interim } from '../support/speechScripts';

const START = { type: 'start' };
const RELEASED = { type: 'released' };
const mic = (field = 'name') => ({ type: 'micPressed', field });

function play(events, typed = {}) {
  const run = { state: SILENT, words: { name: '', detail: '', ...typed }, commands: [] };
  for (const event of events) {
    const { state, fill, command } = stepDictation(run.state, { ...event, words: run.words });
    Object.assign(run, { state, words: { ...run.words, ...fill } });
    if (command) run.commands.push(command);
  }
  return run;
}

test('one breath fills both fields, and can be put back as heard', () => {
  const heard = [mic(), START, interim('Ravi'), interim('Ravi keeps bees')];
  expect(play(heard).words).toEqual({ name: 'Ravi', detail: 'Keeps bees' });
  const putBack = play([...heard, { type: 'putBack' }, final('Ravi keeps bees.')]);
  expect(putBack.words).toEqual({ name: 'Ravi keeps bees', detail: '' });
});

test('speech adds to typed text and never splits it', () => {
  const { words } = play([mic(), START, final('Nair runs marathons.')], { name: 'Priya' });
  expect(words).toEqual({ name: 'Priya Nair runs marathons', detail: '' });
});

test('other spellings are offered, and outlast a later phrase', () => {
  const { state } = play([mic(), START, final('Shaun', 'Sean', 'Shaun.', 'Shawn'), final(' builds boats')]);
  expect(state.spellings).toEqual(['Sean', 'Shawn']);
});

test('moving the focus waits for the end, then listens for the other field', () => {
  const moved = [mic(), START, interim('Ravi'), { type: 'focusMoved', field: 'detail' }, error('aborted')];
  expect(play(moved).commands).toEqual(['start', 'abort']);
  const { words, commands } = play([...moved, final('Ravi'), END, START, final('Keeps bees')]);
  expect(commands).toEqual(['start', 'abort', 'start']);
  expect(words).toEqual({ name: 'Ravi', detail: 'Keeps bees' });
});

test('an old take’s result and end do not touch a new one', () => {
  const { state, words } = play([mic(), final('Ravi'), END, START, interim('Mei')]);
  expect([state.phase, words.name]).toEqual(['listening', 'Mei']);
});

test('a recogniser that never starts, or starts too late, is switched off', () => {
  const timedOut = [mic(), { type: 'timedOut' }, END];
  expect(play(timedOut)).toMatchObject({
    state: { phase: 'idle', hint: 'tryAgain' },
    commands: ['start', 'abort'],
  });
  expect(play([...timedOut, START]).commands).toEqual(['start', 'abort', 'abort']);
});

test('after a release, no order of recogniser events writes to a field or resumes listening', () => {
  const fromRecogniser = [START, END, interim('Late'), final('Later'), error('busy'), { type: 'timedOut' }];
  const anything = [...fromRecogniser, mic(), mic('detail'), { type: 'focusMoved', field: 'detail' }];
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...anything)),
      fc.array(fc.constantFrom(...fromRecogniser)),
      (before, after) => {
        const later = play([...before, RELEASED, ...after]);
        expect(later.words).toEqual(play(before).words);
        expect(isListening(later.state)).toBe(false);
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});

test.each([
  ['en-GB', ['en-US', 'en-GB'], 'en-GB'],
  ['en-DE', ['en-AU', 'en-US'], 'en-US'],
  ['de-LU', ['de-AT', 'de-DE'], 'de-DE'],
  ['zh-Hans-CN', ['cmn-Hant-TW', 'cmn-Hans-CN'], 'cmn-Hans-CN'],
  ['cy-GB', ['en-GB'], undefined],
])('a device in %s, offered %j, dictates in %s', (device, offered, chosen) => {
  expect(nearestLanguage(device, offered)).toBe(chosen);
});
