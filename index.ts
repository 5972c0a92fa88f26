import './packages/setup';

import { createServices } from '@core/services/createServices';
import { createDevicePorts } from '@device/createDevicePorts';
import { createApp } from '@ui/App';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

// The app hides the splash itself, once its fonts and settings are there.
preventAutoHideAsync();

registerRootComponent(createApp(createServices(createDevicePorts())));
