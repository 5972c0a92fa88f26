export { createIosHomeScreen as createHomeScreen } from './ios/createIosHomeScreen';
