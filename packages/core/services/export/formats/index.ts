import { accessXml } from './accessXml';
import { csv } from './csv';
import { excel } from './excel';
import { html } from './html';
import { json, ndjson } from './json';
import { sqlite } from './sqlite';

/** By the extension of their files. */
export const FORMATS = { csv, json, ndjson, html, sqlite, xlsx: excel, xml: accessXml };

export type FormatName = keyof typeof FORMATS;

export const GRID_FORMATS: FormatName[] = ['csv', 'json', 'html', 'sqlite', 'xlsx', 'xml'];
export const TABLE_FORMATS: FormatName[] = ['csv', 'ndjson', 'sqlite'];
