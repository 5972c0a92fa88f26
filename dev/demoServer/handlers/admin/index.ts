import type { Handler } from '../handler';
import { infoHandlers } from './info';
import { jobsHandler } from './jobs';
import { sessionHandlers } from './sessions';
import { userHandlers } from './users';

export const adminHandlers: Handler[] = [...infoHandlers, jobsHandler, ...sessionHandlers, ...userHandlers];
