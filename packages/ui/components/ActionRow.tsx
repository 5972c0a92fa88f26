import { space } from '@ui/theme/metrics';
import { useColors } from '@ui/theme/useColors';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ComponentProps, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { type MenuAction, useMenu } from './Sheet/useMenu';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends Omit<ComponentProps<typeof Row>, 'trailing'> {
  /** All of them are in the row's menu. Up to three may also lie under a swipe. */
  actions: (MenuAction & { onSwipe?: boolean })[];
}

/** A saved item's row, with its actions behind a "more" button and a swipe. */
export function ActionRow({ actions, onPress, ...row }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const openMenu = useMenu();
  const isSwiped = useRef(false);
  const pressUnlessSwiped = () => {
    if (!isSwiped.current) onPress?.();
  };
  const swipeActions = actions.filter((action) => action.onSwipe);
  const more = (
    <IconButton
      icon={Ellipsis}
      color="textMuted"
      label={t('common.moreFor', { name: row.title })}
      onPress={() => openMenu(row.title, actions)}
    />
  );
  return (
    <Swipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => {
        isSwiped.current = true;
      }}
      onSwipeableClose={() => {
        isSwiped.current = false;
      }}
      renderRightActions={(_progress, _offset, swipe) => <SwipeButtons actions={swipeActions} swipe={swipe} />}
    >
      <View style={{ backgroundColor: colors.background }}>
        <Row {...row} onPress={onPress && pressUnlessSwiped} trailing={more} />
      </View>
    </Swipeable>
  );
}

function SwipeButtons({ actions, swipe }: { actions: MenuAction[]; swipe: SwipeableMethods }) {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.buttons}>
      {actions.map(({ label, icon, destructive, onPress }) => (
        <Touchable
          key={label}
          onPress={() => {
            swipe.close();
            onPress();
          }}
          style={[styles.button, { backgroundColor: destructive ? colors.dangerSoft : colors.field }]}
        >
          <Icon glyph={icon} color={destructive ? 'danger' : 'text'} />
          <Text variant="caption" color={destructive ? 'danger' : 'text'} maxFontSizeMultiplier={1.2}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row' },
  button: { minWidth: 76, alignItems: 'center', justifyContent: 'center', gap: 2, paddingHorizontal: space.sm },
});
