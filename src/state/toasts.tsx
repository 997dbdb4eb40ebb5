import { createContext, use, useState, type ReactNode } from 'react';
import { explain } from '@/domain/refusal';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress(): void };
  /** Where the tap that led here landed, so that a second tap there can be swallowed. */
  tappedAt?: { x: number; y: number } | undefined;
}

type ShowToast = (toast: Toast | null) => void;

const CurrentToast = createContext<Toast | null>(null);
const ShowToastContext = createContext<ShowToast>(() => undefined);

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, showToast] = useState<Toast | null>(null);
  return (
    <ShowToastContext value={showToast}>
      <CurrentToast value={toast}>{children}</CurrentToast>
    </ShowToastContext>
  );
}

export const useCurrentToast = (): Toast | null => use(CurrentToast);
export const useShowToast = (): ShowToast => use(ShowToastContext);

/** Runs an action that has no form of its own, and shows its failure as a toast. */
export function useAttempt(): (action: () => Promise<unknown>, failure?: string) => Promise<void> {
  const showToast = useShowToast();
  return async (action, failure) => {
    try {
      await action();
    } catch (error) {
      showToast({ message: explain(error, failure), isError: true });
    }
  };
}
