import type { SandboxProps } from '@core/services/scripts/sandbox/messages';
import type { TileMapProps } from '@core/spatial/tileMap';
import { type ComponentType, createContext, use } from 'react';

/** The views that only a phone can draw. The phone's entry, the dev entry and the tests each hand in their own. */
export interface NativeViews {
  /** Absent from an Android build that has no maps key. */
  TileMap?: ComponentType<TileMapProps>;
  /** Hosts the script sandbox's page, unseen, for as long as it is mounted. */
  ScriptSandbox: ComponentType<SandboxProps>;
}

export const NativeViewsContext = createContext<NativeViews | null>(null);

export function useNativeViews(): NativeViews {
  const views = use(NativeViewsContext);
  if (!views) throw new Error('useNativeViews was called outside the app');
  return views;
}
