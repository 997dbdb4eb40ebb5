import type { RecogniserEvent, SpeechObstacle } from '@/domain/dictation';

export interface SpeechListener {
  onEvent(event: RecogniserEvent): void;
  /** From 0 to 1. */
  onLevel(level: number): void;
}

export interface Speech {
  /** What stands in the way of on-device dictation, if anything. Never prompts. */
  findObstacle(): Promise<SpeechObstacle | null>;
  askForMicrophone(): Promise<boolean>;
  start(hints: string[]): void;
  stop(): void;
  abort(): void;
  listen(listener: SpeechListener): () => void;
}
