import type { Point, Rectangle, Size } from './model';

const MAX_SCALE = 3;

/** A point of the diagram is on the screen at `point * scale + (x, y)`. */
export interface Camera extends Point {
  scale: number;
}

export function fitCamera(bounds: Rectangle, screen: Size): Camera {
  const scale = Math.min(1, screen.width / bounds.width, screen.height / bounds.height);
  return {
    scale,
    x: screen.width / 2 - (bounds.x + bounds.width / 2) * scale,
    y: screen.height / 2 - (bounds.y + bounds.height / 2) * scale,
  };
}

export function toDiagram(camera: Camera, onScreen: Point): Point {
  return { x: (onScreen.x - camera.x) / camera.scale, y: (onScreen.y - camera.y) / camera.scale };
}

/** What lies under `focus`, a point on the screen, stays there. */
export function zoomCamera(camera: Camera, factor: number, focus: Point, minScale: number): Camera {
  const scale = Math.min(MAX_SCALE, Math.max(minScale, camera.scale * factor));
  const held = toDiagram(camera, focus);
  return { scale, x: focus.x - held.x * scale, y: focus.y - held.y * scale };
}
