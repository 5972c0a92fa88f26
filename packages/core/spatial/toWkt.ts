import { range } from 'd3-array';
import type { Figure, Point, Shape, Spatial } from './spatial';

/** Within a compound curve or a curve polygon, only straight parts go unnamed. */
const PART_NAMES = { lines: '', arcs: 'CIRCULARSTRING ', compound: 'COMPOUNDCURVE ' };

/** Well-known text with Z and M, laid out as the server's ToString() does, or only its first characters. */
export function toWkt({ root, pointAt }: Spatial, maxLength = Number.POSITIVE_INFINITY): string {
  function namedShape(shape: Shape): string {
    return shape.type === 'FULLGLOBE' ? shape.type : `${shape.type} ${shapeText(shape)}`;
  }

  function shapeText({ type, figures, members }: Shape): string {
    if (members.length > 0) return list(members.map(type === 'GEOMETRYCOLLECTION' ? namedShape : shapeText));
    if (figures.length === 0) return 'EMPTY';
    return type.endsWith('POLYGON') ? list(figures.map(namedFigure)) : figureText(figures[0]);
  }

  function namedFigure(figure: Figure): string {
    return PART_NAMES[figure.kind] + figureText(figure);
  }

  function figureText(figure: Figure): string {
    if (figure.kind === 'compound') return list(figure.stretches.map(namedFigure));
    // A point takes more than one character, so the points left out here all lie past the cut.
    return list(range(figure.start, Math.min(figure.end, maxLength)).map((index) => pointText(pointAt(index))));
  }

  return namedShape(root).slice(0, maxLength);
}

function list(items: string[]): string {
  return `(${items.join(', ')})`;
}

function pointText({ x, y, z, m }: Point): string {
  if (!Number.isNaN(m)) return `${x} ${y} ${Number.isNaN(z) ? 'NULL' : z} ${m}`;
  return Number.isNaN(z) ? `${x} ${y}` : `${x} ${y} ${z}`;
}
