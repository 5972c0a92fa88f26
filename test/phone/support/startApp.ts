import { readFileSync } from 'node:fs';
import path from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';
import vm from 'node:vm';
import { BUILD } from './build';
import { expo } from './expo';
import { anything, nativeStandIns, SCREEN } from './nativeStandIns';

const BUNDLE = path.join(BUILD, 'vectors/app.js');
const INSETS = { insets: { top: 47, bottom: 34, left: 0, right: 0 }, frame: SCREEN };
const LOGGED_ERROR = 3;

/** None keeps the test from ending. */
const TIMERS = {
  setTimeout: (run, delayMs) => setTimeout(run, delayMs).unref(),
  clearTimeout,
  requestAnimationFrame: setTimeout,
  cancelAnimationFrame: clearTimeout,
  setInterval: anything(),
  clearInterval: anything(),
};

/** Gives the modules' files in the order in which the bundle defines them. */
function bundleForIos(): string[] {
  const options = ['--platform', 'ios', '--dev', 'false', '--minify', 'false', '--sourcemap-output', `${BUNDLE}.map`];
  expo(['export:embed', '--entry-file', 'index.ts', '--bundle-output', BUNDLE, ...options]);
  const { sources } = JSON.parse(readFileSync(`${BUNDLE}.map`, 'utf8'));
  return sources.slice(sources.findIndex((file) => file.endsWith('/index.ts')));
}

/** Wraps Metro's `__d`, which defines a module, to hear when each one runs. */
function watchModules(globals: object, onRun: (index: number) => void): void {
  let count = 0;
  let define: (...args: unknown[]) => void;
  const defineWatched = (factory, ...details) => {
    const index = count++;
    const watched = (...args) => {
      onRun(index);
      factory(...args);
    };
    define(watched, ...details);
  };
  Object.defineProperty(globals, '__d', {
    get: () => defineWatched,
    set(metroDefine) {
      define = metroDefine;
    },
  });
}

/** Draws nothing, but answers the safe area's question, for which the screens wait. */
function renderer(onText: (text?: string) => void) {
  let sendEvent: (...args: unknown[]) => void;
  return anything({
    registerEventHandler(handler) {
      sendEvent = handler;
    },
    unstable_getCurrentEventPriority: () => null,
    createNode(_tag, name, _root, props, view) {
      if (name === 'RNCSafeAreaProvider') setImmediate(sendEvent, view, 'topInsetsChange', INSETS);
      onText(props?.text);
      return {};
    },
  });
}

/** Runs the phone's own entry on Node. Gives the files that ran with no screen, and by the time `text` was drawn. */
export async function startApp(text: string) {
  const files = bundleForIos();
  const ran: string[] = [];
  const globals = vm.createContext({ ...TIMERS, ...nativeStandIns(), TextEncoder, atob, btoa });
  const drawn = new Promise((resolve, reject) => {
    globals.nativeFabricUIManager = renderer((shown) => shown === text && resolve(shown));
    globals.nativeLoggingHook = (message, level) => level === LOGGED_ERROR && reject(new Error(message));
  });
  watchModules(globals, (index) => ran.push(files[index]));

  vm.runInContext(readFileSync(BUNDLE, 'utf8'), globals);
  await nextTurn();
  const withoutScreen = [...ran];

  globals.RN$AppRegistry.runApplication('main', { rootTag: 1, initialProps: {}, fabric: true });
  await drawn;
  await nextTurn();
  return { withoutScreen, withFirstScreen: [...ran] };
}
