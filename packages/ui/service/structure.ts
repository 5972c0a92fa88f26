import type { StructureService } from '@core/services/structure/StructureService';
import { useMutation } from '@tanstack/react-query';
import { useReloadCatalog } from './catalog';
import { useServices } from './useServices';

/** Runs a change, and reloads the catalog. It does so after a failure too, since a lost link hides the outcome. */
export function useChangeStructure(connectionId: string) {
  const { structure } = useServices();
  return useMutation({
    mutationFn: (change: (structure: StructureService) => Promise<void>) => change(structure),
    onSettled: useReloadCatalog(connectionId),
    meta: { showsOwnError: true },
  });
}
