import { shareFile } from '@core/files/shareFile';
import { fromBase64 } from '@exodus/bytes/base64.js';
import { useMutation } from '@tanstack/react-query';
import type { RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { useServices } from './useServices';

/** Shares a view as `<name>.png`. The view needs a background of its own, and `collapsable={false}` for Android. */
export function useSharePicture(view: RefObject<View | null>) {
  const { files } = useServices();
  return useMutation({
    async mutationFn(name: string) {
      const picture = await captureRef(view, { format: 'png', result: 'base64' });
      await shareFile(files, `${name}.png`, 'image/png', fromBase64(picture));
    },
  });
}
