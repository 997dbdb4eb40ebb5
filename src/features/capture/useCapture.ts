import { router } from 'expo-router';
import { useRef, useState, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import { goBack } from '@/components/pane';
import type { Field } from '@/domain/dictation';
import { captureForm, problemWith } from '@/domain/limits';
import type { Draft, Gathering, Named, Words } from '@/domain/model';
import { explain } from '@/domain/refusal';
import { feel } from '@/services/haptics';
import { useNotebook } from '@/state/NotebookProvider';
import { useOfferUndo } from '@/state/toasts';
import type { Acquaintance, Capture, Receipt } from '@/storage/capture';
import { useDictation, type Dictation } from './useDictation';
import { blankDraft, hasWords, useDraft, type DraftEditor } from './useDraft';
import { useFiling, type Filing } from './useFiling';

export interface CaptureStart {
  draft: Draft;
  otherDrafts: Draft[];
  /** The words are from an earlier draft or a link, not typed just now. */
  origin: 'blank' | 'draft' | 'link';
  gathering: Gathering | null;
  presetPlace: Named | null;
  refusal: string | null;
}

export interface CaptureSession {
  draft: DraftEditor;
  filing: Filing;
  dictation: Dictation;
  origin: CaptureStart['origin'];
  metAgain: Acquaintance | null;
  /** The last save from this sheet, while it can be undone. */
  receipt: Receipt | null;
  problem: string | null;
  /** The field that has the focus, or had it last. */
  field: Field;
  focus(field?: Field): void;
  noteFocus(field: Field): void;
  type(field: Field, text: string): void;
  toggleMetAgain(person: Acquaintance): void;
  save(): Promise<void>;
  saveAndAddAnother(): Promise<void>;
  undo(): Promise<void>;
  resume(draft: Draft): void;
  discard(): void;
}

const DOUBLE_TAP_MS = 600;

export const savedMessage = ({ person, repeat }: Receipt): string =>
  repeat ? `Met ${person.name} again` : `Saved ${person.name}`;

export function useCapture(
  start: CaptureStart,
  inputs: Record<Field, RefObject<TextInput | null>>,
): CaptureSession {
  const notebook = useNotebook();
  const offerUndo = useOfferUndo();
  const draft = useDraft(start.draft, start.otherDrafts);
  const filing = useFiling(start.gathering);
  const [origin, setOrigin] = useState(start.origin);
  const [metAgain, setMetAgain] = useState<Acquaintance | null>(null);
  const [receipt, setReceipt] = useState<Receipt | null>(null);
  const [problem, setProblem] = useState(start.refusal);
  const [field, setField] = useState<Field>('name');
  const isSaving = useRef(false);
  /** The last "Save and add another": when it was pressed, and its receipt unless it failed. */
  const handedOver = useRef<{ at: number; saved: Promise<Receipt | null> } | null>(null);

  function fill(words: Partial<Words>): void {
    if (words.name !== undefined && words.name !== draft.current().name) setMetAgain(null);
    draft.fill(words);
  }
  const dictation = useDictation({ read: () => ({ field, words: draft.current() }), fill });
  const release = (): void => dictation.send({ type: 'released' });
  const focus = (target: Field = field): void => inputs[target].current?.focus();

  /** Clears what belonged to the words that were showing. */
  function turnPage(nextOrigin: CaptureStart['origin']): void {
    release();
    filing.reset();
    setMetAgain(null);
    setProblem(null);
    setOrigin(nextOrigin);
    focus('name');
  }

  /** The capture as it stands, or null after pointing at what is wrong with it. */
  async function check(): Promise<Capture | null> {
    release();
    setProblem(null);
    // The form is asked for its messages only on a failure: redrawing them would hold up the write.
    if (problemWith(captureForm, draft.current())) {
      await draft.form.trigger();
      focus(draft.form.getFieldState('name').invalid ? 'name' : 'detail');
      return null;
    }
    return {
      draft: draft.current(),
      metAgainId: metAgain?.id ?? null,
      gatheringId: filing.gathering?.id ?? null,
      gatheringPlaceId: filing.gatheringPlace?.id ?? null,
    };
  }

  async function store(capture: Capture, failure?: string): Promise<Receipt | null> {
    try {
      const saved = await notebook.saveCapture(capture);
      feel('success');
      return saved;
    } catch (error) {
      setProblem(explain(error, failure));
      return null;
    }
  }

  function leaveWith(saved: Receipt): void {
    const gatheringId = start.gathering?.id ?? '';
    const undoAndReopen = async (): Promise<void> => {
      await notebook.undoCapture(saved);
      router.push({ pathname: '/capture', params: { draftId: saved.draft.id, gatheringId } });
    };
    goBack();
    offerUndo({ message: savedMessage(saved), undo: undoAndReopen });
  }

  function resume(earlier: Draft): void {
    draft.switchTo(earlier);
    handedOver.current = null;
    setReceipt(null);
    turnPage('draft');
  }

  return {
    draft,
    filing,
    dictation,
    origin,
    metAgain,
    receipt,
    problem: problem ?? draft.problem,
    field,
    focus,
    resume,
    noteFocus(focused) {
      setField(focused);
      dictation.send({ type: 'focusMoved', field: focused, words: draft.current() });
    },
    type(typedField, text) {
      release();
      fill({ [typedField]: text });
    },
    toggleMetAgain(person) {
      release();
      if (metAgain) setMetAgain(null);
      else {
        draft.fill({ name: person.name });
        setMetAgain(person);
      }
      focus(metAgain ? 'name' : 'detail');
    },
    async save() {
      if (isSaving.current) return;
      isSaving.current = true;
      // After a run of people, Save on the empty form means "done".
      const isDone = handedOver.current !== null && !hasWords(draft.current());
      const capture = isDone ? null : await check();
      const saved = isDone ? await handedOver.current?.saved : capture && (await store(capture));
      if (saved) leaveWith(saved);
      else isSaving.current = false;
    },
    async saveAndAddAnother() {
      const isEcho = Date.now() - (handedOver.current?.at ?? 0) < DOUBLE_TAP_MS && !hasWords(draft.current());
      if (isSaving.current || isEcho) return focus('name');
      isSaving.current = true;
      const capture = await check();
      isSaving.current = false;
      if (!capture) return;

      // The form is cleared before the write, so the next name's first letters land in an empty field.
      const next = blankDraft(capture.draft.place ?? start.presetPlace);
      inputs.name.current?.clear();
      draft.replace(next);
      turnPage('blank');
      const saving = store(capture, `Couldn’t save ${capture.draft.name.trim()}`);
      handedOver.current = { at: Date.now(), saved: saving };
      const saved = await saving;
      setReceipt(saved);
      if (saved) return;

      handedOver.current = null;
      if (hasWords(draft.current())) return draft.putAside(capture.draft);
      draft.replace(capture.draft);
      setMetAgain(metAgain);
    },
    async undo() {
      if (!receipt) return;
      setReceipt(null);
      try {
        await notebook.undoCapture(receipt);
        resume(receipt.draft);
      } catch (error) {
        setReceipt(receipt);
        setProblem(explain(error, 'Couldn’t undo'));
      }
    },
    discard() {
      draft.fill({ name: '', detail: '' });
      draft.replace(blankDraft(start.presetPlace));
      turnPage('blank');
    },
  };
}
