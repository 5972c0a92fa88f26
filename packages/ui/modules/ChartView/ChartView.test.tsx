import type { ChartPlot } from '@core/chart/model';
import { ThemeProvider } from '@react-navigation/native';
import { anyModel } from '@test/support/anyChart';
import { dayAt, plotOf } from '@test/support/charts';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { lightTheme } from '@ui/theme/navigationTheme';
import fc from 'fast-check';
import { Path } from 'react-native-svg';
import { ChartView } from '.';

const SIZE = { width: 320, height: 200 };

function draw(plot: ChartPlot) {
  render(
    <ThemeProvider value={lightTheme}>
      <ChartView plot={plot} height={SIZE.height} />
    </ThemeProvider>,
  );
  for (const chart of screen.queryAllByRole('img')) fireEvent(chart, 'layout', { nativeEvent: { layout: SIZE } });
  return screen.UNSAFE_queryAllByType(Path).map(({ props }) => props);
}

const marksOf = (kind: string) =>
  screen.UNSAFE_root.findAll(({ props }) => props.layout)[0].props.layout.marks.filter((mark) => mark.kind === kind);
const numbersIn = (path: string) => path.match(/-?[\d.]+/g).map(Number);

/** Where chart-kit's own SVG lies in the chart. */
const kitOffset = () =>
  screen.UNSAFE_root.findAll(({ props }) => props.theme?.plotBackground)
    .map(({ parent }) => Object.assign({}, ...parent.props.style))
    .at(0);

it('has chart-kit draw a line where the layout puts it, broken at a NULL', () => {
  const values = ['40', '-12', null, '45', '7', '30'];
  const rows = values.map((value, at) => [dayAt(at * at), value]);
  const plot = plotOf({ day: 'date', total: 'int' }, rows, { type: 'line' });

  const line = draw(plot).find(({ fill }) => fill === 'none');

  const { left, top } = kitOffset();
  const expected = marksOf('line').map(({ points }) =>
    points.flatMap(({ x, y }) => [expect.closeTo(x - left, 1), expect.closeTo(y - top, 1)]),
  );
  expect(expected).toHaveLength(2);
  expect(line.d.split('M').slice(1).map(numbersIn)).toEqual(expected);
});

it('has chart-kit draw negative slices, at the layout’s radius', () => {
  const rows = [
    ['Rent', '-30'],
    ['Wages', '-70'],
  ];
  const plot = plotOf({ cost: 'nvarchar(9)', amount: 'int' }, rows, { type: 'pie' });

  const radii = draw(plot).map(({ d }) => numbersIn(d.slice(d.indexOf('A')))[0]);

  const [{ radius }] = marksOf('slice');
  expect(radii).toEqual([expect.closeTo(radius), expect.closeTo(radius)]);
});

it('shows markup in a label as text', () => {
  draw(plotOf({ name: 'nvarchar(9)', total: 'int' }, [['<b>&amp;', '1']]));

  expect(screen.getByText('<b>&amp;', { includeHiddenElements: true })).toBeTruthy();
});

it('puts no NaN in a path, whatever the data', () => {
  const plots = anyModel.filter((model) => model.kind === 'plot' && ['line', 'pie', 'number'].includes(model.type));

  fc.assert(
    fc.property(plots, (plot) => {
      const paths = draw(plot).map(({ d }) => d);
      screen.unmount();
      expect(paths.join()).not.toMatch(/NaN|Infinity/);
    }),
    { seed: 4, numRuns: 30 },
  );
});
