import type { AiForm } from '@core/services/ai/aiSettings';
import { useMutation } from '@tanstack/react-query';
import { useAbortableMutation } from './useAbortableMutation';
import { useServices } from './useServices';
import { useStored } from './useStored';

export function useAiSettings() {
  const { ai } = useServices();
  return useStored(ai.revision, ['aiSettings'], () => ai.settings());
}

export function useSaveAiSettings() {
  const { ai } = useServices();
  return useMutation({ mutationFn: (form: AiForm) => ai.save(form) });
}

export function useRemoveAiKey() {
  const { ai } = useServices();
  return useMutation({ mutationFn: () => ai.removeKey() });
}

/** A request to the assistant, which ends with the component at the latest. */
export function useSuggestion(connectionId?: string) {
  const { ai } = useServices();
  const { mutation, abort } = useAbortableMutation((prompt: string, signal) =>
    ai.suggest(prompt, connectionId, signal),
  );

  const cancel = () => {
    abort();
    mutation.reset();
  };
  return { suggestion: mutation, cancel };
}
