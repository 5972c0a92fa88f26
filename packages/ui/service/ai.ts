import type { AiForm } from '@core/services/ai/aiSettings';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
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
  const request = useRef<AbortController>(undefined);
  const suggestion = useMutation({
    mutationFn: (prompt: string) => {
      request.current = new AbortController();
      return ai.suggest(prompt, connectionId, request.current.signal);
    },
    meta: { showsOwnError: true },
  });

  useEffect(() => () => request.current?.abort(), []);

  const cancel = () => {
    request.current?.abort();
    suggestion.reset();
  };
  return { suggestion, cancel };
}
