import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { createContext, runInContext } from 'node:vm';

const LIBRARIES = path.join(__dirname, '../../../node_modules');
const BUNDLE = path.join(LIBRARIES, 'expo-widgets/bundle');

/** As in the library's own Metro config, which leaves the animation libraries empty. */
const STUBS = {
  expo: 'expo-stub',
  'expo-modules-core': 'expo-modules-core-stub',
  react: 'react-stub',
  'react/jsx-runtime': 'jsx-runtime-stub',
  'react-native': 'react-native-stub',
};

/** The JavaScript context of expo-widgets' extension: its real runtime, and nothing of the app. */
function startExtension() {
  const context = createContext({});
  const bundle = (file: string, ...options: string[]) =>
    execFileSync(path.join(LIBRARIES, '.bin/esbuild'), [
      path.join(BUNDLE, `${file}.ts`),
      '--bundle',
      '--format=cjs',
      '--jsx=automatic',
      ...options,
    ]);
  const load = (code: Buffer, require?: (name: string) => unknown) =>
    runInContext(`(module, require) => { ${code}; return module.exports; }`, context)({ exports: {} }, require);

  const stubs = Object.fromEntries(Object.entries(STUBS).map(([name, file]) => [name, load(bundle(file))]));
  const externals = [...Object.keys(STUBS), 'react-native-*'].map((name) => `--external:${name}`);
  load(bundle('index', ...externals), (name) => stubs[name] ?? {});
  return context;
}

let extension: ReturnType<typeof startExtension> | undefined;

/** Evaluates a compiled layout as the extension's Swift does, and gives the tree of views. */
export function evaluateLayout(layout: string, props: object, environment: object = {}) {
  extension ??= startExtension();
  extension.__expoWidgetLayout = runInContext(`(${layout})`, extension);
  const usual = { widgetFamily: 'systemMedium', colorScheme: 'light', widgetContentMargins: {} };
  return extension.__expoWidgetRender(props, { ...usual, ...environment });
}

/** A view and all the views inside it. */
export function viewsOf(view) {
  return [view, ...[view.props.children ?? []].flat().flatMap(viewsOf)];
}

export function textsOf(view): string[] {
  return viewsOf(view).flatMap(({ type, props }) => (type === 'TextView' ? props.text : []));
}

export function modifierOf(view, type: string) {
  return view.props.modifiers?.find(({ $type }) => $type === type);
}
