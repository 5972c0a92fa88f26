import { createServices } from '@core/services/createServices';
import { createApp } from '@ui/App';
import { registerRootComponent } from 'expo';
import { PhoneFrame } from './preview/PhoneFrame';
import { createPreviewPorts } from './standIns/previewPorts';

const services = createServices(createPreviewPorts());
const App = createApp(services);

registerRootComponent(() => (
  <PhoneFrame bar={null}>
    <App />
  </PhoneFrame>
));
