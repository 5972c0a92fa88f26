/** chart-kit paints over the grid, so it brings no ground of its own. */
export const CLEAR_THEME = { background: 'transparent', plotBackground: 'transparent' };
