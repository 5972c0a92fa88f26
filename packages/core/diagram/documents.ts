import type { PageSize } from '@core/ports/pdfPrinter';
import { escapeMarkup } from '@core/values/markup';
import { CORNER_RADIUS, columnLabels, type DiagramColors, FONT_SIZE, HEADER_HEIGHT, titleLabel } from './boxes';
import { edgePath } from './edgePath';
import { type Box, boundsOf, type Diagram, stacked } from './model';

/** Within what both systems draw into one bitmap: 8,192 pixels a side, and 100 MB at four bytes a pixel. */
const MAX_PICTURE_SIDE = 8000;
const MAX_PICTURE_PIXELS = 16_000_000;
const SHARP_SCALE = 2;
const READABLE_SCALE = 0.7;
/** PDF readers take pages of up to 14,400 points a side. */
const MAX_PAGE_SIDE = 14_000;
const POINTS_PER_PIXEL = 0.75;
/** Keeps rounding from spilling the drawing onto a second page. */
const SPARE_HEIGHT = 1.01;

export interface DiagramStyle {
  colors: DiagramColors;
  fontFamily: string;
}

function boxSvg(box: Box, colors: DiagramColors): string {
  const labels = [titleLabel(box), ...columnLabels(box)].map(
    ({ x, y, color, anchor, text }) =>
      `<text x="${x}" y="${y}" fill="${colors[color]}" text-anchor="${anchor}">${escapeMarkup(text)}</text>`,
  );
  const frame = (height: number, fill: string) =>
    `<rect width="${box.width}" height="${height}" rx="${CORNER_RADIUS}" fill="${fill}" stroke="${colors.outlineMuted}"/>`;
  const frames = frame(box.height, colors.surface) + frame(HEADER_HEIGHT, colors.accentSoft);
  return `<g transform="translate(${box.x} ${box.y})">${frames}${labels.join('')}</g>`;
}

/** The whole diagram, at whatever size it is given. */
export function diagramSvg(diagram: Diagram, { colors, fontFamily }: DiagramStyle): string {
  const { boxes, edges } = diagram;
  const { x, y, width, height } = boundsOf(diagram);
  const paths = edges.map((edge) => `<path d="${edgePath(edge, boxes[edge.from.table], boxes[edge.to.table])}"/>`);
  const tables = stacked(diagram).map((box) => boxSvg(box, colors));
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${x} ${y} ${width} ${height}">`,
    `<g fill="none" stroke="${colors.textMuted}">${paths.join('')}</g>`,
    `<g font-family="${fontFamily}, Menlo, monospace" font-size="${FONT_SIZE}">${tables.join('')}</g>`,
    '</svg>',
  ].join('');
}

/** In pixels. A large diagram has to shrink to fit a bitmap, and then its text may not be readable. */
export function pictureSize(diagram: Diagram) {
  const { width, height } = boundsOf(diagram);
  const scale = Math.min(
    SHARP_SCALE,
    MAX_PICTURE_SIDE / Math.max(width, height),
    Math.sqrt(MAX_PICTURE_PIXELS / (width * height)),
  );
  return { width: Math.floor(width * scale), height: Math.floor(height * scale), isReadable: scale >= READABLE_SCALE };
}

/** A web page that prints as one PDF page in the diagram's own shape. */
export function printedDiagram(diagram: Diagram, style: DiagramStyle): { html: string; page: PageSize } {
  const { width, height } = boundsOf(diagram);
  const scale = Math.min(POINTS_PER_PIXEL, MAX_PAGE_SIDE / Math.max(width, height));
  const page = { width: Math.floor(width * scale), height: Math.ceil(height * scale * SPARE_HEIGHT) };
  const html = `<!DOCTYPE html>
<meta charset="utf-8">
<style>
@page { size: ${page.width}pt ${page.height}pt; margin: 0; }
body { margin: 0; }
svg { display: block; width: 100%; }
</style>
${diagramSvg(diagram, style)}`;
  return { html, page };
}
