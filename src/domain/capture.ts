import type { LinkWords } from './captureLink';
import type { CaptureEvent, CaptureState } from './captureState';
import { blankDraft, distinct, filingOf, hasWords, keyOf, type Draft, type Fact } from './draft';
import { afterEnding, chooseMetAgain, setFact } from './draftEdits';
import { withSentence, withSpeech, withWordTapped, type Field, type Reader } from './draftSpeech';
import type { CalendarDate } from './model';
import { fold, tidyLine } from './text';

export interface CaptureContext {
  today: CalendarDate;
  newId(): string;
  reader: Reader;
}

const MAX_SPELLINGS = 3;

const fresh = (preset: Fact[], { newId, today }: CaptureContext): Draft => blankDraft(newId(), today, preset);

/** `venueId` is the gathering or place whose page opened the sheet. Only a draft begun there opens with it. */
export function openCapture(
  { drafts, preset, venueId }: { drafts: Draft[]; preset: Fact[]; venueId: string | null },
  context: CaptureContext,
): CaptureState {
  const resumed = drafts.find(
    (draft) => !venueId || draft.preset.some((fact) => 'id' in fact && fact.id === venueId),
  );
  return {
    draft: resumed ?? fresh(preset, context),
    arrival: resumed ? 'resumed' : 'typed',
    waiting: drafts.filter((draft) => draft !== resumed),
    saving: [],
    preset,
    carried: [],
    take: null,
    spellings: [],
    undoable: null,
    problem: null,
    wasRefused: false,
  };
}

/** Shows another draft, and clears what belonged to the last. */
function turnPage(state: CaptureState, draft: Draft, arrival: CaptureState['arrival']): CaptureState {
  const waiting = state.waiting.filter(({ id }) => id !== draft.id);
  return { ...state, draft, arrival, waiting, take: null, spellings: [], problem: null, wasRefused: false };
}

/** The same, but words that were showing wait their turn. */
function switchTo(state: CaptureState, draft: Draft, arrival: CaptureState['arrival']): CaptureState {
  const isKept = hasWords(state.draft) && !isSaving(state);
  return turnPage(
    { ...state, waiting: isKept ? [state.draft, ...state.waiting] : state.waiting },
    draft,
    arrival,
  );
}

const isSaving = ({ draft, saving }: CaptureState): boolean => saving.some(({ id }) => id === draft.id);

function change(state: CaptureState, draft: Draft, { today }: CaptureContext): CaptureState {
  // What storage is writing is what the sheet shows.
  if (isSaving(state)) return state;
  const begunOn = hasWords(state.draft) ? draft.begunOn : today;
  return { ...state, arrival: 'typed', draft: { ...draft, begunOn, isUndone: false } };
}

function type(state: CaptureState, field: Field, text: string, context: CaptureContext): CaptureState {
  const { draft } = state;
  const isOtherName = field === 'name' && fold(text) !== fold(draft.name);
  // Emptying both fields starts over, and must not leave an old draft's filing to the next person.
  const typed = { ...draft, [field]: text, metAgain: isOtherName ? null : draft.metAgain };
  const isOver = hasWords(draft) && !hasWords(typed);
  const next = isOver
    ? { ...typed, said: [], heard: null, ...(draft.begunOn !== context.today && { preset: state.preset }) }
    : typed;
  return change({ ...state, take: null, spellings: field === 'name' ? [] : state.spellings }, next, context);
}

/** Such keys are for someone new, so a draft that opened under them steps aside. */
function typeUnread(state: CaptureState, text: string, context: CaptureContext): CaptureState {
  const { arrival, draft, waiting } = state;
  const added = text.startsWith(draft.name) ? text.slice(draft.name.length) : '';
  if (arrival === 'resumed' && added.trim() !== '') {
    return type(switchTo(state, fresh(state.preset, context), 'typed'), 'name', added, context);
  }
  // A phone's field can report the next key before it has dropped the old name.
  const old = waiting[0]?.name ?? '';
  const stillHoldsOld =
    draft.name !== '' && text.startsWith(old + draft.name) && !text.startsWith(draft.name);
  return type(state, 'name', stillHoldsOld ? text.slice(old.length) : text, context);
}

function hear(state: CaptureState, readings: string[], context: CaptureContext): CaptureState {
  const { take } = state;
  if (!take) return state;
  if (!take.before) {
    const before = fresh(state.preset, context);
    return hear({ ...switchTo(state, before, 'typed'), take: { ...take, before } }, readings, context);
  }
  // Chips that were tapped while it listened stay as they are.
  const { preset, chosen, leftOut } = state.draft;
  const before = { ...take.before, preset, chosen, leftOut };
  const [draft = before, ...others] = readings.map((heard) =>
    withSpeech(before, take, heard, context.reader),
  );
  const names = [
    ...others.map(({ name }) => name),
    ...(draft.name === state.draft.name ? state.spellings : []),
  ];
  const spellings = [...new Set(names)].filter((name) => name !== draft.name).slice(0, MAX_SPELLINGS);
  return change({ ...state, spellings }, { ...draft, begunOn: state.draft.begunOn }, context);
}

function followLink(
  state: CaptureState,
  { name, detail, text }: LinkWords,
  context: CaptureContext,
): CaptureState {
  const blank = fresh(state.preset, context);
  const first = name || !text ? { ...blank, name, detail: text } : withSentence(blank, text, context.reader);
  const linked = { ...first, detail: tidyLine(`${first.detail} ${detail}`) };
  // The same link again takes up its draft instead of adding another.
  const isTwin = (draft: Draft): boolean => draft.name === linked.name && draft.detail === linked.detail;
  if (isTwin(state.draft) && !isSaving(state)) return state;
  return switchTo(state, state.waiting.find(isTwin) ?? linked, 'linked');
}

function submit(state: CaptureState, addsAnother: boolean, context: CaptureContext): CaptureState {
  const handedOver = { ...state, saving: [...state.saving, state.draft], take: null, problem: null };
  if (!addsAnother) return handedOver;
  // A place, day or gathering that was picked by hand most likely holds for the next person too.
  const { day, gathering, places } = filingOf(state.draft);
  const filed = [{ kind: 'day', day } as const, ...(gathering ? [gathering] : []), ...places].map(keyOf);
  const carried = distinct([...state.carried, ...state.draft.chosen]).filter((fact) =>
    filed.includes(keyOf(fact)),
  );
  return turnPage({ ...handedOver, carried }, fresh([...state.preset, ...carried], context), 'typed');
}

function failSave(state: CaptureState, draft: Draft, problem: string): CaptureState {
  const back = { ...state, saving: state.saving.filter(({ id }) => id !== draft.id) };
  if (state.draft.id === draft.id || !hasWords(state.draft))
    return { ...turnPage(back, draft, 'typed'), problem };
  return { ...back, waiting: [draft, ...back.waiting], problem };
}

export function stepCapture(state: CaptureState, event: CaptureEvent, context: CaptureContext): CaptureState {
  const { draft } = state;
  const edit = (next: Draft): CaptureState => change({ ...state, take: null }, next, context);
  switch (event.type) {
    case 'typed':
      return type(state, event.field, event.text, context);
    case 'typedUnread':
      return typeUnread(state, event.text, context);
    case 'micOn': {
      const { field, selection } = event.target;
      const isNewPerson =
        state.arrival === 'resumed' && field === 'name' && !selection && tidyLine(draft.name) !== '';
      return { ...state, take: { ...event.target, before: isNewPerson ? null : draft } };
    }
    case 'heard':
      return hear(state, event.readings, context);
    case 'spelled': {
      const spellings = state.spellings.map((name) => (name === event.name ? draft.name : name));
      return { ...edit({ ...draft, name: event.name, metAgain: null }), spellings };
    }
    case 'wordTapped':
      return { ...edit(withWordTapped(draft, event.index, context.reader)), spellings: [] };
    case 'splitTaken':
      return edit(withSentence({ ...draft, heard: null }, tidyLine(draft.name), context.reader));
    case 'metAgain':
      return edit(chooseMetAgain(draft, event.person));
    case 'factTaken':
    case 'factLeftOut':
      return change(state, setFact(draft, event.fact, event.type === 'factTaken'), context);
    case 'gatheringEnded': {
      const preset = state.preset.filter(({ kind }) => kind !== 'gathering');
      return { ...state, preset, draft: afterEnding(draft, event.gathering, context.today) };
    }
    case 'linked':
      return followLink(state, event.link, context);
    case 'resumed':
      return switchTo(state, event.draft, 'resumed');
    case 'discarded':
      return {
        ...turnPage(state, fresh(state.preset, context), 'typed'),
        undoable: { kind: 'discarded', draft },
      };
    case 'refused':
      return { ...state, wasRefused: true, problem: null };
    case 'submitted':
      return submit(state, event.addsAnother, context);
    case 'saved': {
      const { receipt } = event;
      const rest =
        isSaving(state) && draft.id === receipt.draft.id
          ? turnPage(state, fresh(state.preset, context), 'typed')
          : state;
      const saving = state.saving.filter(({ id }) => id !== receipt.draft.id);
      return { ...rest, saving, undoable: { kind: 'saved', receipt } };
    }
    case 'saveFailed':
      return failSave(state, event.draft, event.problem);
    case 'undone':
      return { ...state, undoable: null };
    case 'failed':
      return { ...state, problem: event.problem };
  }
}
