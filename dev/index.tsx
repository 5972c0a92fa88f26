import { createServices } from '@core/services/createServices';
import { createApp } from '@ui/App';
import { registerRootComponent } from 'expo';
import { LoadDemoButton } from './preview/LoadDemoButton';
import { PhoneFrame } from './preview/PhoneFrame';
import { createPreviewPorts } from './standIns/previewPorts';

const services = createServices(createPreviewPorts());
const App = createApp(services);

registerRootComponent(() => (
  <PhoneFrame bar={<LoadDemoButton services={services} />}>
    <App />
  </PhoneFrame>
));
