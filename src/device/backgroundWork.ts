export interface BackgroundWork {
  /** Lets the OS run the entry point's background task, at most every 15 minutes. */
  schedulePeriodicTask: () => Promise<void>;
  cancelPeriodicTask: () => Promise<void>;
  /**
   * Keeps the process running under a permanent notification. Android rejects this call while the
   * app is in the background. It does nothing on iOS.
   */
  startForegroundService: (notice: { title: string; body: string }) => Promise<void>;
  stopForegroundService: () => Promise<void>;
  /** Android only. */
  openBatterySettings: () => Promise<void>;
}
