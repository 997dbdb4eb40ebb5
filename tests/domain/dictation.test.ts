import * as fc from 'fast-check';
import { isListening, SILENT, stepDictation } from '@/domain/dictation';
import { nearestLanguage } from '@/domain/speechLanguage';
import { spliceSpeech } from '@/domain/spokenText';
import { END, error, final, interim } from '../support/speechScripts';

const START = { type: 'start' };
const RELEASED = { type: 'released' };
const MIC = { type: 'micPressed' };
const afterPause = (event) => ({ ...event, pause: 1_500 });

function play(events) {
  const run = { state: SILENT, heard: '', commands: [] };
  let at = 10_000;
  for (const event of events) {
    const { state, heard, command } = stepDictation(run.state, { ...event, at: (at += event.pause ?? 200) });
    Object.assign(run, { state, heard: heard?.[0] ?? run.heard });
    if (command) run.commands.push(command);
  }
  return run;
}

test.each([
  [
    [interim('Keeps bees'), afterPause(interim('in')), interim('in Leeds'), final('in Leeds')],
    'Keeps bees in Leeds',
  ],
  [[interim('Ravi'), afterPause(interim('Keeps')), afterPause(interim('Bees'))], 'Ravi Keeps Bees'],
  [[interim('Keeps bees'), afterPause(interim('in')), final('Keeps bees in Leeds')], 'Keeps bees in Leeds'],
  [[interim('Keeps bees'), afterPause(interim('Keeps bees in'))], 'Keeps bees in'],
  [[interim('Shaun builds boats'), afterPause(interim('Sean builds boats'))], 'Sean builds boats'],
  [[interim('Neve'), afterPause(final('Niamh'))], 'Niamh'],
  [[interim('Neve'), interim('Niamh')], 'Niamh'],
  [[final('王'), final(' 小明')], '王小明'],
  [[interim('さとう'), afterPause(interim('花子'))], 'さとう花子'],
  [[final('김'), final(' 민준')], '김 민준'],
])('the results %j are heard as "%s"', (results, heard) => {
  expect(play([MIC, START, ...results]).heard).toBe(heard);
});

test.each([
  ['Neve Walsh', { start: 0, end: 4 }, 'Niamh.', 'Niamh Walsh'],
  ['Keeps peas, in Leeds', { start: 6, end: 10 }, 'bees', 'Keeps bees, in Leeds'],
  ['Keeps bees', null, 'in Leeds.', 'Keeps bees in Leeds.'],
  ['First line\n', null, 'Second', 'First line\nSecond'],
])('into "%s" at %j, "%s" gives "%s"', (text, selection, heard, result) => {
  expect(spliceSpeech(text, selection, heard)).toBe(result);
});

test('pressing the mic again while it closes waits for the end, then listens', () => {
  const pressed = [MIC, START, interim('Ravi'), RELEASED, MIC, error('aborted')];
  expect(play(pressed).commands).toEqual(['start', 'abort']);
  const { heard, commands } = play([...pressed, final('Ravi'), END, START, final('Keeps bees')]);
  expect([heard, commands]).toEqual(['Keeps bees', ['start', 'abort', 'start']]);
});

test('an old take’s result and end do not touch a new one', () => {
  const { state, heard } = play([MIC, final('Ravi'), END, START, interim('Mei')]);
  expect([state.phase, heard]).toEqual(['listening', 'Mei']);
});

test('a recogniser that never starts, or starts too late, is switched off', () => {
  const timedOut = [MIC, { type: 'timedOut' }, END];
  expect(play(timedOut)).toMatchObject({
    state: { phase: 'idle', hint: 'tryAgain' },
    commands: ['start', 'abort'],
  });
  expect(play([...timedOut, START]).commands).toEqual(['start', 'abort', 'abort']);
});

test('after a release, no order of recogniser events writes to a field or resumes listening', () => {
  const fromRecogniser = [START, END, interim('Late'), final('Later'), error('busy'), { type: 'timedOut' }];
  const anything = [...fromRecogniser, MIC, { type: 'stopAsked' }];
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...anything)),
      fc.array(fc.constantFrom(...fromRecogniser)),
      (before, after) => {
        const later = play([...before, RELEASED, ...after]);
        expect(later.heard).toEqual(play(before).heard);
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
