import type { Settings } from '@core/services/settings/settings';
import { useMutation } from '@tanstack/react-query';
import { useServices } from './useServices';
import { useStored } from './useStored';

export function useSettings() {
  const { settings } = useServices();
  return useStored(settings.revision, ['settings'], () => settings.get());
}

export function useChangeSettings() {
  const { settings } = useServices();
  return useMutation({ mutationFn: (changes: Partial<Settings>) => settings.change(changes) });
}
