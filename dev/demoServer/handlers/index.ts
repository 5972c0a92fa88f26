import { adminHandlers } from './admin';
import { sessionViews } from './admin/sessions';
import { browseMetadataHandler, browseMetadataView } from './browseMetadata';
import { columnViews } from './columnViews';
import type { Handler, SystemView } from './handler';
import { keyViews } from './keyViews';
import { objectListViews } from './objectLists';
import { planHandlers } from './plans';
import { routineDefinitionHandler, routineViews } from './routines';
import { structureHandlers } from './structure';
import { whoHandler } from './who';

/** The plans come first, because under SHOWPLAN nothing else may run. */
export const handlers: Handler[] = [
  ...planHandlers,
  browseMetadataHandler,
  ...structureHandlers,
  routineDefinitionHandler,
  whoHandler,
  ...adminHandlers,
];

/** Of two views with one name, the first is used. */
export const systemViews: SystemView[] = [
  ...objectListViews,
  ...columnViews,
  browseMetadataView,
  ...keyViews,
  ...routineViews,
  ...sessionViews,
];
