import type { DiagramStyle } from '@core/diagram/documents';
import type { Diagram } from '@core/diagram/model';
import type { ObjectName } from '@core/services/catalog/databaseObject';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useServices } from './useServices';

export function useDiagram(connectionId: string, tables: ObjectName[]) {
  const { diagrams } = useServices();
  return useQuery({
    queryKey: ['diagram', connectionId, tables],
    queryFn: ({ signal }) => diagrams.load(connectionId, tables, signal),
    enabled: tables.length > 0,
  });
}

export function useSharePdf(diagram: Diagram, style: DiagramStyle) {
  const { diagrams } = useServices();
  return useMutation({ mutationFn: (name: string) => diagrams.sharePdf(name, diagram, style) });
}
