import { inset, type LayoutSettings } from './layout/frame';
import { layOutLegend } from './layout/legend';
import { layOutMessage } from './layout/message';
import { layOutPie } from './layout/pie';
import { layOutSideways, suitsSideways } from './layout/sideways';
import { layOutUpright } from './layout/upright';
import type { ChartLayout } from './marks';
import type { ChartModel } from './model';

export type LayoutOptions = Pick<LayoutSettings, 'width' | 'height'> & Partial<LayoutSettings>;

/** In ems. In less room, labels would crowd out the data. */
const ROOM_FOR_AXES = { width: 9, height: 4.5 };

/** The model as positioned marks, at a size in points. It needs no view and no theme. */
export function layOutChart(model: ChartModel, options: LayoutOptions): ChartLayout {
  const { width, height, fontSize = 10, axes = true, legend = true, maxShapes = Number.POSITIVE_INFINITY } = options;
  const wanted = { width, height, fontSize, axes, legend, maxShapes };
  if (model.kind === 'state') return layOutMessage(model.message, wanted);
  if (model.type === 'pie') return layOutPie(model, wanted);

  const key = layOutLegend(model.series, wanted);
  const box = inset({ x: 0, y: 0, width, height }, { top: key.height });
  const hasRoom = box.width >= ROOM_FOR_AXES.width * fontSize && box.height >= ROOM_FOR_AXES.height * fontSize;
  const settings = { ...wanted, axes: axes && hasRoom && model.type !== 'number' };
  const layOut = suitsSideways(model, box, settings) ? layOutSideways : layOutUpright;
  const layout = layOut(model, box, settings);
  return { ...layout, marks: [...key.marks, ...layout.marks] };
}
