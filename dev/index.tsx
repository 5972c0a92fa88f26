import './standIns/browserGlobals';

import { createServices } from '@core/services/createServices';
import { refreshInBackground } from '@core/services/widgets/refreshInBackground';
import { createApp } from '@ui/App';
import { createWidgetSetup } from '@ui/pages/WidgetSetup';
import { registerRootComponent } from 'expo';
import { useState } from 'react';
import { BarButton } from './preview/BarButton';
import { LoadDemoButton } from './preview/LoadDemoButton';
import { PhoneFrame } from './preview/PhoneFrame';
import { MemoryAppLinks } from './standIns/MemoryAppLinks';
import { MemoryHomeScreen } from './standIns/MemoryHomeScreen';
import { definePreviewBackgroundTask } from './standIns/previewBackgroundTask';
import { createPreviewPorts } from './standIns/previewPorts';
import { previewViews } from './standIns/previewViews';
import { QuickActionList } from './widgets/QuickActionList';
import { WidgetPage } from './widgets/WidgetPage';

const homeScreen = new MemoryHomeScreen();
const appLinks = new MemoryAppLinks();
const services = createServices({ ...createPreviewPorts(), homeScreen, appLinks });
const App = createApp(services, previewViews);
const WidgetSetup = createWidgetSetup(services);

definePreviewBackgroundTask((signal) => refreshInBackground(services, signal));
services.widgets.keepPublished();

function Preview() {
  const [isHome, setIsHome] = useState(false);

  function openApp(link?: string) {
    setIsHome(false);
    if (link) appLinks.open(link);
  }

  const bar = (
    <>
      <LoadDemoButton services={services} />
      <BarButton label={isHome ? 'Back to the app' : 'Widgets'} onPress={() => setIsHome(!isHome)} />
    </>
  );
  return (
    <PhoneFrame bar={bar}>
      <App />
      {isHome && (
        <WidgetPage homeScreen={homeScreen} Setup={WidgetSetup} onOpenApp={openApp}>
          <QuickActionList appLinks={appLinks} onOpen={openApp} />
        </WidgetPage>
      )}
    </PhoneFrame>
  );
}

registerRootComponent(Preview);
