import type { Glyph } from '../Icon';
import { Row } from '../Row';
import { Sheet } from './Sheet';
import { useOpenSheet } from './useOpenSheet';

export interface MenuAction {
  label: string;
  detail?: string;
  icon: Glyph;
  destructive?: boolean;
  onPress(): void;
}

/** Offers a few actions in a sheet, and runs the one that the user picks. */
export function useMenu() {
  const openSheet = useOpenSheet();
  return async (title: string, actions: MenuAction[]) => {
    const picked = await openSheet<MenuAction>((close) => (
      <Sheet title={title}>
        {actions.map((action) => (
          <Row
            key={action.label}
            title={action.label}
            detail={action.detail}
            icon={action.icon}
            color={action.destructive ? 'danger' : 'text'}
            trailing={null}
            onPress={() => close(action)}
          />
        ))}
      </Sheet>
    ));
    picked?.onPress();
  };
}
