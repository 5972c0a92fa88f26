import { browseMetadataHandler } from './browseMetadata';
import { columnViews } from './columnViews';
import type { Handler, SystemView } from './handler';
import { keyViews } from './keyViews';
import { objectListViews } from './objectLists';
import { structureHandlers } from './structure';

export const handlers: Handler[] = [browseMetadataHandler, ...structureHandlers];

/** Of two views with one name, the first is used. */
export const systemViews: SystemView[] = [...objectListViews, ...columnViews, ...keyViews];
