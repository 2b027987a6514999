/** Owns the timers and players of one `play` request, and frees them together. */
export interface PlaybackScope {
  isClosed(): boolean;
  /** Runs `callback` after `delayMs`, unless the scope closes first. Returns a function that clears the timer. */
  startTimer(callback: () => void, delayMs: number): () => void;
  addCleanup(cleanup: () => void): void;
  close(): void;
}

export function createPlaybackScope(): PlaybackScope {
  const cleanups: (() => void)[] = [];
  let isClosed = false;

  function addCleanup(cleanup: () => void): void {
    if (isClosed) {
      cleanup();
    } else {
      cleanups.push(cleanup);
    }
  }

  return {
    isClosed: () => isClosed,
    addCleanup,
    startTimer(callback, delayMs) {
      const timer = setTimeout(callback, delayMs);
      const clearTimer = (): void => clearTimeout(timer);
      addCleanup(clearTimer);
      return clearTimer;
    },
    close() {
      isClosed = true;
      cleanups.splice(0).forEach(cleanup => cleanup());
    },
  };
}
