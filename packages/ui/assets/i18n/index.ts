import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import admin from './en/admin.json';
import ai from './en/ai.json';
import blob from './en/blob.json';
import catalog from './en/catalog.json';
import charts from './en/charts.json';
import common from './en/common.json';
import connections from './en/connections.json';
import diagram from './en/diagram.json';
import editor from './en/editor.json';
import exporting from './en/exporting.json';
import grid from './en/grid.json';
import importing from './en/importing.json';
import map from './en/map.json';
import plan from './en/plan.json';
import queries from './en/queries.json';
import routines from './en/routines.json';
import scripts from './en/scripts.json';
import settings from './en/settings.json';
import sshKeys from './en/sshKeys.json';
import sync from './en/sync.json';
import table from './en/table.json';
import tunnel from './en/tunnel.json';
import unreadable from './en/unreadable.json';
import valueField from './en/valueField.json';
import widgets from './en/widgets.json';

const english = {
  admin,
  ai,
  blob,
  catalog,
  charts,
  common,
  connections,
  diagram,
  editor,
  exporting,
  grid,
  importing,
  map,
  plan,
  queries,
  routines,
  scripts,
  settings,
  sshKeys,
  sync,
  table,
  tunnel,
  unreadable,
  valueField,
  widgets,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: english } },
  initAsync: false,
  // React Native shows text as text, so escaping would only spoil names.
  interpolation: { escapeValue: false },
});

export { i18next };
