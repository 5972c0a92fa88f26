// iOS takes the file beside this one, so that Android never loads SwiftUI's views.
export { createAndroidHomeScreen as createHomeScreen } from './android/createAndroidHomeScreen';
