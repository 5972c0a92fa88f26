/** The system's wake-ups of the app while it is not in use. The entry says what a wake-up runs. */
export interface BackgroundTask {
  /** Asks for wake-ups as often as the system allows. Fails with `permissionDenied` where it allows none. */
  start(): Promise<void>;
  stop(): Promise<void>;
}
