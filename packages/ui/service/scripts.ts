import type { ScriptRun } from '@core/services/scripts/ScriptRun';
import type { ScriptContent } from '@core/services/scripts/ScriptService';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { useOnlyConnectionId } from './connections';
import { useServices } from './useServices';
import { useStored } from './useStored';

export function useScripts() {
  const { scripts } = useServices();
  return useStored(scripts.revision, ['scripts'], () => scripts.list());
}

export function useScript(id: string) {
  const { scripts } = useServices();
  return useStored(scripts.revision, ['scripts', id], () => scripts.get(id));
}

export function useCreateScript() {
  const { scripts } = useServices();
  const connectionId = useOnlyConnectionId();
  return (name: string) => scripts.create({ name, code: '', connectionId });
}

export function useChangeScript(id: string, { showsOwnError = false } = {}) {
  const { scripts } = useServices();
  return useMutation({
    mutationFn: (change: Partial<ScriptContent>) => scripts.change(id, change),
    meta: { showsOwnError },
  });
}

export function useDeleteScript() {
  const { scripts } = useServices();
  return useMutation({ mutationFn: (id: string) => scripts.remove(id) });
}

const NOT_RUN = { subscribe: () => () => undefined, current: () => undefined };

/** A screen's latest run, which stops when the screen closes. */
export function useScriptRun() {
  const { scripts } = useServices();
  const [run, setRun] = useState<ScriptRun>();
  // A second tap can come before Run is drawn as disabled.
  const latest = useRef<ScriptRun>(undefined);
  const { subscribe, current } = run?.state ?? NOT_RUN;
  const state = useSyncExternalStore(subscribe, () => current());
  useEffect(() => () => void latest.current?.stop(), []);

  function start(connectionId: string, code: string) {
    if (latest.current && latest.current.state.current().activity !== 'over') return;
    latest.current = scripts.run(connectionId, code);
    setRun(latest.current);
  }

  return { run, state, start };
}
