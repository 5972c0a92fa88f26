import type { HomeScreen, WidgetContent } from '@core/ports/homeScreen';
import { isStale } from '@core/services/widgets/widgetContent';
import { createWidget, type WidgetTimelineEntry } from 'expo-widgets';
import { Dimensions } from 'react-native';
import names from '../names.json';
import { familySizes } from './familySizes';
import { slotLayout } from './slotLayout';
import type { SlotProps } from './snapshot';
import { snapshotOf } from './snapshotOf';

/** A widget's choices are fixed when the app is built, so each slot is a kind of widget of its own. */
export function createIosHomeScreen(now: () => Date): HomeScreen {
  const slots = names.iosSlots.map((name) => createWidget(name, slotLayout));
  return {
    arrangement: 'slots',
    widgetIds: async () => slots.map((_, index) => index + 1),
    async show(slotNumber, content) {
      const slot = slots[slotNumber - 1];
      const sizes = familySizes(Dimensions.get('screen'));
      const entries = timesOf(content, now()).map((date) => ({
        date,
        props: { json: snapshotOf(content, sizes, date) },
      }));

      // iOS rations the reloads that an app asks for in the background.
      const stored = await slot.getTimeline().catch(() => []);
      if (gistOf(stored) !== gistOf(entries)) slot.updateTimeline(entries);
    },
  };
}

/** iOS turns to the second entry by itself, which is how a widget goes stale while the app is not running. */
function timesOf(content: WidgetContent, now: Date): Date[] {
  if (content.kind !== 'chart' || !content.data || isStale(content, now)) return [now];
  return [now, new Date(content.data.staleAt)];
}

/** All of a timeline but the time at which it was written. */
function gistOf([first, ...later]: WidgetTimelineEntry<SlotProps>[]): string {
  return JSON.stringify([first?.props, later]);
}
