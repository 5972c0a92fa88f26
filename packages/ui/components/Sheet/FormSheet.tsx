import { useConfirmDiscard } from '@ui/hooks/useDiscardGuard';
import { type ComponentProps, use } from 'react';
import { Sheet } from './Sheet';
import { DismissSheetContext } from './SheetHost';

interface Props extends ComponentProps<typeof Sheet> {
  hasChanges: boolean;
}

/** A sheet with fields. Once they have changed, Close and Android's back button ask first. */
export function FormSheet({ hasChanges, ...sheet }: Props) {
  const dismiss = use(DismissSheetContext);
  const confirmDiscard = useConfirmDiscard();

  async function askAndDismiss() {
    if (!hasChanges || (await confirmDiscard())) dismiss();
  }

  return (
    <DismissSheetContext value={askAndDismiss}>
      <Sheet firm={hasChanges} {...sheet} />
    </DismissSheetContext>
  );
}
