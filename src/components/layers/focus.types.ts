export interface Focusable {
  focus(): void;
}
