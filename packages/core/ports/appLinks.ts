import type { Unsubscribe } from './watched';

/** An entry in the menu of the app's icon. Choosing it opens its link. */
export interface QuickAction {
  kind: 'newQuery' | 'connection';
  title: string;
  link: string;
}

/** The `culvert:` links that open the app. Any app on the phone can send one. */
export interface AppLinks {
  /** The link that the app was started with, if any. */
  initial(): Promise<string | null>;
  /** Tells of links that arrive while it runs. */
  subscribe(listener: (url: string) => void): Unsubscribe;
  /** Replaces the quick actions. */
  offer(actions: QuickAction[]): Promise<void>;
}
