import type { HomeScreen, WidgetContent } from '@core/ports/homeScreen';
import { WatchedValue } from '@core/ports/watched';
import names from '@widgets/names.json';

/** A home screen that only keeps what it is shown. Unless told otherwise, it has the slots of an iPhone. */
export class MemoryHomeScreen implements HomeScreen {
  readonly shown = new WatchedValue<Record<number, WidgetContent>>({});

  constructor(
    readonly arrangement: HomeScreen['arrangement'] = 'slots',
    private readonly ids = names.iosSlots.map((_, index) => index + 1),
  ) {}

  async widgetIds() {
    return this.ids;
  }

  async show(widgetId: number, content: WidgetContent) {
    this.shown.set({ ...this.shown.current(), [widgetId]: content });
  }
}
