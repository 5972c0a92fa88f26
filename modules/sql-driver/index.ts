export { TdsClient } from './tdsClient';
