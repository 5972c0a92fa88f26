import { linearRgb } from './contrast';

type Triple = number[];

const multiply = (matrix: Triple[], [a, b, c]: Triple) => matrix.map((row) => row[0] * a + row[1] * b + row[2] * c);

/** Machado, Oliveira and Fernandes (2009), at full severity, for linear RGB. */
// biome-ignore format: a matrix reads best on one line
export const VISIONS = {
  typical: [[1, 0, 0], [0, 1, 0], [0, 0, 1]],
  protanopia: [[0.152286, 1.052583, -0.204868], [0.114503, 0.786281, 0.099216], [-0.003882, -0.048116, 1.051998]],
  deuteranopia: [[0.367322, 0.860646, -0.227968], [0.280085, 0.672501, 0.047413], [-0.01182, 0.04294, 0.968881]],
  tritanopia: [[1.255528, -0.076749, -0.178779], [-0.078411, 0.930809, 0.147602], [0.004733, 0.691367, 0.3039]],
};

const RGB_TO_CONES = [
  [0.4122214708, 0.5363325363, 0.0514459929],
  [0.2119034982, 0.6806995451, 0.1073969566],
  [0.0883024619, 0.2817188376, 0.6299787005],
];
const CONES_TO_OKLAB = [
  [0.2104542553, 0.793617785, -0.0040720468],
  [1.9779984951, -2.428592205, 0.4505937099],
  [0.0259040371, 0.7827717662, -0.808675766],
];

function seenAs(color: string, vision: Triple[]) {
  const seen = multiply(vision, linearRgb(color)).map((part) => Math.min(1, Math.max(0, part)));
  return multiply(CONES_TO_OKLAB, multiply(RGB_TO_CONES, seen).map(Math.cbrt));
}

/** The distance of two `#RRGGBB` colours in Oklab, where about 0.02 is just noticeable. */
export function colorDistance(first: string, second: string, vision: Triple[]) {
  const [a, b] = [seenAs(first, vision), seenAs(second, vision)];
  return Math.hypot(...a.map((part, at) => part - b[at]));
}
