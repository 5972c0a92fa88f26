import { hasCode } from '@core/ports/errors';
import type { DraftTarget } from '@core/services/editor/EditorService';
import type { TextRange } from '@core/tsql/lines';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useWatched } from '@ui/hooks/useWatched';
import { useEffect, useState } from 'react';
import { useServices } from './useServices';

interface Typed {
  text: string;
  selection: TextRange;
}

export function useDraft(target: DraftTarget) {
  const { editor } = useServices();
  return useQuery({
    queryKey: ['draft', target],
    queryFn: () => editor.openDraft(target),
    staleTime: Number.POSITIVE_INFINITY,
  });
}

/** A session that lasts as long as the component. Give the component the connection's id as its key. */
export function useEditorSession(connectionId: string | undefined) {
  const { editor } = useServices();
  const [session] = useState(() => editor.openSession(connectionId));
  const state = useWatched(session.state);
  const run = useMutation({ mutationFn: ({ text, selection }: Typed) => session.run(text, selection) });
  const plan = useMutation({
    mutationFn: ({ text, selection }: Typed) =>
      session.plan(text, selection).catch((error) => (hasCode(error, 'cancelled') ? undefined : Promise.reject(error))),
  });

  useEffect(() => () => session.close(), [session]);

  return { session, state, run: run.mutate, plan: plan.mutate };
}
