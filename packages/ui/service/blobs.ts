import type { BlobSource, ConfirmReplacement } from '@core/services/blobs/BlobService';
import type { CellAddress } from '@core/services/blobs/cellAddress';
import { OutcomeUnknownError } from '@core/services/rows/rowErrors';
import { decodeSpatial } from '@core/spatial/decodeSpatial';
import { outlineOf } from '@core/spatial/outline';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useServices } from './useServices';

const keyOf = ({ table, ref, column }: CellAddress) => [table.connectionId, table.schema, table.name, ref, column.name];

export function useBlob(cell: CellAddress) {
  const { blobs } = useServices();
  return useQuery({ queryKey: ['blob', ...keyOf(cell)], queryFn: ({ signal }) => blobs.read(cell, signal) });
}

export function useShape(cell: CellAddress) {
  const { blobs } = useServices();
  return useQuery({
    queryKey: ['shape', ...keyOf(cell)],
    async queryFn({ signal }) {
      const bytes = await blobs.read(cell, signal);
      if (bytes === null) return null;
      const spatial = decodeSpatial(cell.column.type, bytes);
      return { spatial, outline: outlineOf(spatial) };
    },
  });
}

export function useExportBlob(cell: CellAddress) {
  const { blobs } = useServices();
  return useMutation({ mutationFn: (bytes: Uint8Array) => blobs.exportToFiles(cell, bytes) });
}

export function useSaveToPhotos(cell: CellAddress) {
  const { blobs } = useServices();
  return useMutation({ mutationFn: (bytes: Uint8Array) => blobs.saveToPhotos(cell, bytes) });
}

export function useReplaceBlob(cell: CellAddress, confirm: ConfirmReplacement) {
  const { blobs } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (source: BlobSource) => blobs.replace(cell, source, confirm),
    onSettled(replaced, error) {
      if (!replaced && !(error instanceof OutcomeUnknownError)) return;
      queryClient.resetQueries({ queryKey: ['blob'] });
      queryClient.invalidateQueries({ queryKey: ['rows'] });
    },
  });
}

/** Where an image view finds the bytes while the caller is mounted. */
export function useViewableImage(bytes: Uint8Array) {
  const { blobs } = useServices();
  const [state, setState] = useState<{ uri?: string; error?: unknown }>({});
  useEffect(() => {
    try {
      const { uri, discard } = blobs.makeViewable(bytes);
      setState({ uri });
      return discard;
    } catch (error) {
      setState({ error });
    }
  }, [blobs, bytes]);
  return state;
}
