import { escapeMarkup } from '@core/values/markup';
import { type ChartColors, colorOf, type Drawing, type LabelMark, type Mark } from './marks';
import { linePath, rounded, slicePath } from './paths';

const AREA_OPACITY = 0.12;
/** From the middle of a line down to its baseline, in ems. Android's renderer has no `dominant-baseline`. */
const BASELINE = 0.35;

/** Where SVG's `text` element goes, given that its anchor is the label's `align`. */
export function textAnchorOf({ x, y, width, height, align, fontSize }: LabelMark) {
  const offsets = { start: 0, middle: width / 2, end: width };
  return { x: x + offsets[align], y: y + height / 2 + BASELINE * fontSize };
}

/** The drawing on a clear ground. */
export function toSvg({ width, height, marks }: Drawing, colors: ChartColors): string {
  const content = marks.map((mark) => markToSvg(mark, colorOf(mark.ink, colors))).join('');
  const viewBox = `0 0 ${rounded(width)} ${rounded(height)}`;
  return element(
    'svg',
    { xmlns: 'http://www.w3.org/2000/svg', width, height, viewBox, 'font-family': 'sans-serif' },
    content,
  );
}

function markToSvg(mark: Mark, fill: string): string {
  switch (mark.kind) {
    case 'rect': {
      const { x, y, width, height, radius, opacity = 1 } = mark;
      return element('rect', { x, y, width, height, rx: radius, fill, 'fill-opacity': opacity });
    }
    case 'dot':
      return element('circle', { cx: mark.x, cy: mark.y, r: mark.radius, fill, 'fill-opacity': mark.opacity });
    case 'slice':
      return element('path', { d: slicePath(mark), fill });
    case 'area':
      return element('path', { d: `${linePath(mark.points)}Z`, fill, 'fill-opacity': AREA_OPACITY });
    case 'line':
      return element('path', {
        d: linePath(mark.points),
        fill: 'none',
        stroke: fill,
        'stroke-width': mark.thickness,
        'stroke-linecap': 'round',
        'stroke-linejoin': 'round',
      });
    case 'label':
      return labelToSvg(mark, fill);
  }
}

function labelToSvg(mark: LabelMark, fill: string): string {
  const font = { 'font-size': mark.fontSize, 'font-weight': mark.isBold ? 600 : 400 };
  return element('text', { ...textAnchorOf(mark), ...font, 'text-anchor': mark.align, fill }, escapeMarkup(mark.text));
}

function element(name: string, attributes: Record<string, string | number>, content = ''): string {
  const list = Object.entries(attributes).map(
    ([key, value]) => ` ${key}="${typeof value === 'number' ? rounded(value) : value}"`,
  );
  return `<${name}${list.join('')}>${content}</${name}>`;
}
