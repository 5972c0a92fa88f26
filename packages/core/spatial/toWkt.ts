import { range } from 'd3-array';
import type { Figure, Point, Shape, Spatial } from './spatial';

/** Within a compound curve or a curve polygon, only straight parts go unnamed. */
const PART_NAMES = { lines: '', arcs: 'CIRCULARSTRING ', compound: 'COMPOUNDCURVE ' };

/** Well-known text with Z and M, laid out as the server's ToString() does, or only its first characters. */
export function toWkt({ root, pointAt }: Spatial, maxLength = Number.POSITIVE_INFINITY): string {
  // Each part and each point takes at least one character, so those that are left out lie past the cut.
  function list<Item>(items: Item[], write: (item: Item) => string): string {
    return `(${items.slice(0, maxLength).map(write).join(', ')})`;
  }

  function namedShape(shape: Shape): string {
    return shape.type === 'FULLGLOBE' ? shape.type : `${shape.type} ${shapeText(shape)}`;
  }

  function shapeText({ type, figures, members }: Shape): string {
    if (members.length > 0) return list(members, type === 'GEOMETRYCOLLECTION' ? namedShape : shapeText);
    if (figures.length === 0) return 'EMPTY';
    return type.endsWith('POLYGON') ? list(figures, namedFigure) : figureText(figures[0]);
  }

  function namedFigure(figure: Figure): string {
    return PART_NAMES[figure.kind] + figureText(figure);
  }

  function figureText(figure: Figure): string {
    if (figure.kind === 'compound') return list(figure.stretches, namedFigure);
    return list(range(figure.start, Math.min(figure.end, maxLength)), (index) => pointText(pointAt(index)));
  }

  return namedShape(root).slice(0, maxLength);
}

function pointText({ x, y, z, m }: Point): string {
  if (!Number.isNaN(m)) return `${x} ${y} ${Number.isNaN(z) ? 'NULL' : z} ${m}`;
  return Number.isNaN(z) ? `${x} ${y}` : `${x} ${y} ${z}`;
}
