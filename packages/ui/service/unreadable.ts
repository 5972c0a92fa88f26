import type { UnreadableGroup } from '@core/services/storage/UnreadableService';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from './useServices';

export function useUnreadableCount(group: UnreadableGroup) {
  const { unreadable } = useServices();
  return useQuery({ queryKey: ['unreadable', group], queryFn: () => unreadable.count(group) }).data;
}

export function useRemoveUnreadable(group: UnreadableGroup) {
  const { unreadable } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => unreadable.remove(group),
    onSettled: () => queryClient.invalidateQueries({ queryKey: ['unreadable', group] }),
  });
}
