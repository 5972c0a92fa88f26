import './packages/setup';

import { createServices } from '@core/services/createServices';
import { refreshInBackground } from '@core/services/widgets/refreshInBackground';
import { defineBackgroundTask } from '@device/backgroundTask';
import { createDevicePorts } from '@device/createDevicePorts';
import { deviceViews } from '@device/deviceViews';
import { createApp } from '@ui/App';
import { createWidgetSetup } from '@ui/pages/WidgetSetup';
import { registerAndroidWidget } from '@widgets/android/registerAndroidWidget';
import { createHomeScreen } from '@widgets/createHomeScreen';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

// The app hides the splash itself, once its fonts and settings are there.
preventAutoHideAsync();

const ports = createDevicePorts();
const services = createServices({ ...ports, homeScreen: createHomeScreen(ports.now) });

// The system also starts the app for these, and then mounts no screen.
defineBackgroundTask((signal) => refreshInBackground(services, signal));
registerAndroidWidget(services.widgets, createWidgetSetup(services));
services.widgets.keepPublished();

registerRootComponent(createApp(services, deviceViews));
