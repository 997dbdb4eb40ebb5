import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react';
import { explain } from '@/domain/refusal';
import { useNotebook } from './NotebookProvider';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress(): void };
}

export interface UndoOffer {
  message: string;
  undo(): Promise<unknown>;
  /** Asked again after each write to the notebook. The offer goes once it is false. */
  canUndo?(): Promise<boolean>;
}

type ShowToast = (toast: Toast | null) => void;
type OfferUndo = (offer: UndoOffer | null) => void;

/** An Undo has a place of its own, so that no other news pushes it out. */
interface Toasts {
  notice: Toast | null;
  undo: Toast | null;
}

const GLANCE_MS = 4_000;
const DECIDE_MS = 10_000;

const ToastsContext = createContext<Toasts>({ notice: null, undo: null });
const ShowToastContext = createContext<ShowToast>(() => undefined);
const OfferUndoContext = createContext<OfferUndo>(() => undefined);

async function attempt(
  showToast: ShowToast,
  action: () => Promise<unknown>,
  failure?: string,
): Promise<void> {
  try {
    await action();
  } catch (error) {
    showToast({ message: explain(error, failure), isError: true });
  }
}

function useNotice(): [Toast | null, ShowToast] {
  const [toast, showToast] = useState<Toast | null>(null);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => showToast(null), toast.action || toast.isError ? DECIDE_MS : GLANCE_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  const shown = useMemo(() => {
    if (!toast?.action) return toast;
    const { action } = toast;
    const onPress = (): void => {
      showToast(null);
      action.onPress();
    };
    return { ...toast, action: { ...action, onPress } };
  }, [toast]);
  return [shown, showToast];
}

function useUndo(showToast: ShowToast): [Toast | null, OfferUndo] {
  const notebook = useNotebook();
  const [offer, offerUndo] = useState<UndoOffer | null>(null);
  useEffect(() => {
    if (!offer) return;
    const withdraw = (): void => offerUndo((current) => (current === offer ? null : current));
    const timer = setTimeout(withdraw, DECIDE_MS);
    // If the question itself fails the offer stays, and pressing it says what is wrong.
    const recheck = (): void =>
      void offer.canUndo?.().then(
        (isPossible) => isPossible || withdraw(),
        () => undefined,
      );
    const unsubscribe = notebook.subscribe(recheck);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [offer, notebook]);
  const shown = useMemo(() => {
    if (!offer) return null;
    const onPress = (): void => {
      offerUndo(null);
      void attempt(showToast, offer.undo, 'Couldn’t undo');
    };
    return { message: offer.message, action: { label: 'Undo', onPress } };
  }, [offer, showToast]);
  return [shown, offerUndo];
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [notice, showToast] = useNotice();
  const [undo, offerUndo] = useUndo(showToast);
  const toasts = useMemo(() => ({ notice, undo }), [notice, undo]);
  return (
    <ShowToastContext value={showToast}>
      <OfferUndoContext value={offerUndo}>
        <ToastsContext value={toasts}>{children}</ToastsContext>
      </OfferUndoContext>
    </ShowToastContext>
  );
}

export const useToasts = (): Toasts => use(ToastsContext);
export const useShowToast = (): ShowToast => use(ShowToastContext);
/** A newer offer replaces the last, and null withdraws it. */
export const useOfferUndo = (): OfferUndo => use(OfferUndoContext);

/** Runs an action that has no form of its own, and shows its failure as a toast. */
export function useAttempt(): (action: () => Promise<unknown>, failure?: string) => Promise<void> {
  const showToast = useShowToast();
  return (action, failure) => attempt(showToast, action, failure);
}
