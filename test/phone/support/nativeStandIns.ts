import { fonts } from '@ui/theme/typography';
import { version as nitroVersion } from 'react-native-nitro-modules/package.json';

export const SCREEN = { x: 0, y: 0, width: 390, height: 844, scale: 3, fontScale: 1 };

/** Has the known members and every other. Calling or constructing one does nothing, and gives another like it. */
export function anything(known = {}) {
  const members = { [Symbol.toPrimitive]: () => '', getConstants: () => standIn, ...known };
  const standIn = new Proxy(class {}, {
    get(target, name) {
      if (name === 'prototype') return target.prototype;
      if (typeof name === 'string' && name !== 'then' && !(name in members)) members[name] = anything();
      return members[name];
    },
    set: (_, name, value) => Reflect.set(members, name, value),
    apply: () => anything(),
    construct: () => anything(),
  });
  return standIn;
}

/** The globals through which JavaScript reaches native code, on a fresh install. A null module is absent. */
export function nativeStandIns() {
  return {
    HermesInternal: anything(),
    RN$Bridgeless: true,
    RN$registerCallableModule: anything(),
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    __nativeComponentRegistry__hasComponent: () => true,
    __workletsModuleProxy: anything(),
    __reanimatedModuleProxy: anything(),
    NitroModulesProxy: anything({ version: nitroVersion }),
    nativeModuleProxy: anything({
      DeviceInfo: anything({ Dimensions: { window: SCREEN, screen: SCREEN } }),
      EXDevLauncher: null,
      ExpoGo: null,
      ExpoUpdates: null,
      LinkingManager: anything({ getInitialURL: async () => null }),
      NativeMicrotasksCxx: { queueMicrotask },
      NativePerformanceCxx: null,
      NativeReactNativeFeatureFlagsCxx: new Proxy({}, { get: () => () => null }),
      NativeUnimoduleProxy: null,
      PlatformLocalStorage: {
        getAllKeys: (done) => done(null, []),
        multiGet: (_keys, done) => done(null, []),
      },
      RNCSafeAreaContext: anything({ initialWindowMetrics: null }),
      SourceCode: anything({ scriptURL: 'file:///main.jsbundle' }),
    }),
    expo: anything({
      modules: anything({
        ExpoFontLoader: anything({ getLoadedFonts: () => Object.values(fonts) }),
        ExpoGo: null,
        ExponentConstants: anything({ manifest: null }),
        ExpoQuickActions: anything({ initial: undefined, setItems: async () => undefined }),
        ExpoUpdates: null,
        ExpoWidgets: anything({
          Widget: class {
            getTimeline = async () => [];
            updateTimeline = anything();
          },
        }),
        NativeModulesProxy: null,
      }),
    }),
  };
}
