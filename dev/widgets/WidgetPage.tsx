import { type SizeName, USUAL_SIZES } from '@core/services/widgets/face/face';
import { linkOf } from '@core/services/widgets/widgetContent';
import { useWatched } from '@ui/hooks/useWatched';
import { WidgetPreview } from '@ui/modules/WidgetPreview';
import type { ChooserProps } from '@ui/pages/WidgetSetup/ChartChooser';
import { lightColors } from '@ui/theme/colors';
import dayjs from 'dayjs';
import Clock from 'lucide-react-native/icons/clock';
import Pencil from 'lucide-react-native/icons/pencil';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { type ComponentType, type ReactNode, useState } from 'react';
import { Image, Pressable, ScrollView, StyleSheet, useColorScheme, View } from 'react-native';
import type { MemoryHomeScreen } from '../standIns/MemoryHomeScreen';
import { Dock } from './Dock';
import { Tile } from './Tile';
import { Wallpaper } from './Wallpaper';

interface Props {
  homeScreen: MemoryHomeScreen;
  /** Android's configuration screen. */
  Setup: ComponentType<ChooserProps>;
  onOpenApp(link?: string): void;
  children: ReactNode;
}

/** A home screen that draws what the app has published for a slot, in each size. */
export function WidgetPage({ homeScreen, Setup, onOpenApp, children }: Props) {
  const shown = useWatched(homeScreen.shown);
  const [slot, setSlot] = useState(1);
  const [isDark, setIsDark] = useState(useColorScheme() === 'dark');
  const [isLater, setIsLater] = useState(false);
  const [isChoosing, setIsChoosing] = useState(false);
  const now = dayjs()
    .add(isLater ? 2 : 0, 'day')
    .toDate();
  const content = shown[slot] ?? { kind: 'nothingPinned' };

  const widget = (size: SizeName) => (
    <Pressable role="link" aria-label={`${size} widget`} onPress={() => onOpenApp(linkOf(content))}>
      <WidgetPreview content={content} size={USUAL_SIZES[size]} isDark={isDark} now={now} />
    </Pressable>
  );
  return (
    <View role="region" aria-label="Home screen" style={StyleSheet.absoluteFill}>
      <Wallpaper isDark={isDark} />
      <ScrollView contentContainerStyle={styles.grid}>
        <View style={styles.row}>
          {widget('small')}
          <View style={styles.tiles}>
            <Tile label="Culvert" onPress={() => onOpenApp()}>
              <Image source={require('../../assets/icon.png')} style={styles.appIcon} />
            </Tile>
            <Tile label={isDark ? 'Light' : 'Dark'} onPress={() => setIsDark(!isDark)}>
              <SunMoon color={lightColors.accent} size={28} />
            </Tile>
            <Tile label={isLater ? 'Back to now' : 'In two days'} onPress={() => setIsLater(!isLater)}>
              <Clock color={lightColors.accent} size={28} />
            </Tile>
            <Tile label="Choose" onPress={() => setIsChoosing(true)}>
              <Pencil color={lightColors.accent} size={26} />
            </Tile>
          </View>
        </View>
        {widget('medium')}
        {widget('large')}
        {children}
      </ScrollView>
      <Dock slots={Object.keys(shown).map(Number)} chosen={slot} onChoose={setSlot} />
      {isChoosing && (
        <View style={StyleSheet.absoluteFill}>
          <Setup widgetId={slot} onDone={() => setIsChoosing(false)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'center', gap: 18, paddingTop: 22 },
  row: { flexDirection: 'row', justifyContent: 'space-between', width: USUAL_SIZES.medium.width },
  tiles: { ...USUAL_SIZES.small, flexDirection: 'row', flexWrap: 'wrap', alignContent: 'space-between' },
  appIcon: { width: '100%', height: '100%' },
});
