import type { Services } from '@core/services/createServices';
import { showError } from '@ui/components/Toast';
import { useState } from 'react';
import { loadDemoData } from '../demoData';
import { BarButton } from './BarButton';
import { devPorts } from './devPorts';

const LABELS = { idle: 'Load demo data', loading: 'Loading…', loaded: 'Demo data loaded' };

export function LoadDemoButton({ services }: { services: Services }) {
  const [state, setState] = useState<keyof typeof LABELS>('idle');

  async function load() {
    setState('loading');
    try {
      await loadDemoData(services, devPorts);
      setState('loaded');
    } catch (error) {
      showError(error);
      setState('idle');
    }
  }

  return <BarButton label={LABELS[state]} disabled={state !== 'idle'} onPress={load} />;
}
