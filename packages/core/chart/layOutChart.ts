import { captionOf } from './layout/caption';
import { inset, type LayoutSettings } from './layout/frame';
import { layOutLegend } from './layout/legend';
import { layOutMessage } from './layout/message';
import { layOutPie } from './layout/pie';
import { layOutSideways, suitsSideways } from './layout/sideways';
import { layOutUpright } from './layout/upright';
import type { ChartLayout } from './marks';
import type { ChartModel, ChartPlot } from './model';

export type LayoutOptions = Pick<LayoutSettings, 'width' | 'height'> & Partial<LayoutSettings>;

/** In ems. In less room, labels would crowd out the data. */
const ROOM_FOR_AXES = { width: 9, height: 4.5 };
/** In ems. */
const CAPTION_HEIGHT = 1.6;
const ROOM_FOR_CAPTION = 5;

/** The model as positioned marks, at a size in points. It needs no view and no theme. */
export function layOutChart(model: ChartModel, options: LayoutOptions): ChartLayout {
  const { width, height, fontSize = 10, axes = true, legend = true, maxShapes = Number.POSITIVE_INFINITY } = options;
  const wanted = { width, height, fontSize, axes, legend, maxShapes };
  if (model.kind === 'state') return layOutMessage(model.message, wanted);
  if (model.type === 'pie') return layOutPie(model, wanted);

  const layout = layOutWithLegend(model, wanted);
  const caption = captionOf(model, layout.marks, wanted);
  if (!caption || height < ROOM_FOR_CAPTION * fontSize) return layout;
  const above = layOutWithLegend(model, { ...wanted, height: height - CAPTION_HEIGHT * fontSize });
  return { ...above, height, marks: [...above.marks, caption] };
}

function layOutWithLegend(plot: ChartPlot, wanted: LayoutSettings): ChartLayout {
  const { width, height, fontSize, axes } = wanted;
  const key = layOutLegend(plot.series, wanted);
  const box = inset({ x: 0, y: 0, width, height }, { top: key.height });
  const hasRoom = box.width >= ROOM_FOR_AXES.width * fontSize && box.height >= ROOM_FOR_AXES.height * fontSize;
  const settings = { ...wanted, axes: axes && hasRoom && plot.type !== 'number' };
  const layOut = suitsSideways(plot, box, settings) ? layOutSideways : layOutUpright;
  const layout = layOut(plot, box, settings);
  return { ...layout, marks: [...key.marks, ...layout.marks] };
}
