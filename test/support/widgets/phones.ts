import { evaluateLayout, modifierOf, textsOf } from './iosExtension';

// Stand-ins for the native halves of the two widget libraries. Each phone has one medium widget, whose id is 1.

/** Keeps layouts and timelines as WidgetObject.swift does, and picks an entry as WidgetKit does. */
export function installIos() {
  const stored = {};
  class Widget {
    constructor(
      private name: string,
      layout: string,
    ) {
      stored[name] = { timeline: [], ...stored[name], layout };
    }
    getTimeline = async () => stored[this.name].timeline;
    updateTimeline = (timeline) => {
      stored[this.name].timeline = timeline;
    };
  }
  jest.doMock('../../../node_modules/expo-widgets/build/ExpoWidgets', () => ({ Widget }));
  jest.doMock('@widgets/createHomeScreen', () => jest.requireActual('@widgets/createHomeScreen.ios'));

  return {
    storage: () => JSON.stringify(stored.Chart1.timeline),
    async look(now: Date) {
      const { layout, timeline } = stored.Chart1;
      const view = evaluateLayout(layout, timeline.findLast(({ timestamp }) => timestamp <= now.getTime()).props);
      return { words: textsOf(view).join('\n'), link: modifierOf(view, 'widgetURL').url };
    },
  };
}

/** Keeps the tree that RNWidget.java would draw, and runs the headless task as RNWidgetProvider.java does. */
export function installAndroid() {
  const info = { widgetName: 'Chart', widgetId: 1, width: 338, height: 158 };
  const phone = { drawn: undefined, runTask: undefined };
  const AndroidWidget = {
    getWidgetInfo: async () => [info],
    drawWidgetById: (trees) => Object.assign(phone, { drawn: trees }),
  };
  jest.doMock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({ AndroidWidget }));
  jest.doMock('@widgets/createHomeScreen', () => jest.requireActual('@widgets/createHomeScreen.ts'));
  jest.spyOn(require('react-native'), 'AppRegistry', 'get').mockReturnValue({
    registerComponent: jest.fn(),
    registerHeadlessTask(_name: string, provide) {
      phone.runTask = provide();
    },
  });
  const send = (widgetAction: string, size = {}) => phone.runTask({ ...Object.assign(info, size), widgetAction });

  return {
    send,
    storage: () => JSON.stringify(phone.drawn),
    drawn: () => phone.drawn,
    async look() {
      await send('WIDGET_UPDATE');
      const { props, children } = phone.drawn.light;
      return { words: children[0].props.svgString.replace(/(<[^>]+>)+/g, '\n'), link: props.clickActionData.uri };
    },
  };
}
