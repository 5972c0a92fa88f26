import type { Handler, SystemView } from './handler';
import { objectListViews } from './objectLists';

export const handlers: Handler[] = [];

/** Of two views with one name, the first is used. */
export const systemViews: SystemView[] = [...objectListViews];
