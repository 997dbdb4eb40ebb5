/** Only iOS has a lock-screen widget. */
export function installCaptureWidget(): void {}
