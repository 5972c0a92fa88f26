import '@ui/assets/i18n';
import { ThemeProvider } from '@react-navigation/native';
import { press } from '@test/support/user';
import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { lightTheme } from '@ui/theme/navigationTheme';
import { StyleSheet } from 'react-native';
import { ResultGrid } from '.';

const id = { name: 'id', type: { name: 'int' } };
const city = { name: 'city', type: { name: 'text' } };

function renderGrid(props) {
  return renderAsync(
    <ThemeProvider value={lightTheme}>
      <ResultGrid columns={[id, city]} rows={[['7', 'Oslo']]} {...props} />
    </ThemeProvider>,
  );
}

function renderHugeGrid() {
  const columns = Array.from({ length: 300 }, (_, at) => ({ ...id, name: `c${at}` }));
  return renderGrid({ columns, rows: Array(100_000).fill(columns.map(() => '1234567890')) });
}

const styleOf = (element) => StyleSheet.flatten(element.props.style);

describe('at 100,000 rows of 300 columns', () => {
  it('mounts only the cells near the screen', async () => {
    await renderHugeGrid();
    expect((await screen.findAllByLabelText(/^c\d+:/)).length).toBeLessThan(300);
  });

  it('swaps the mounted columns on a sideways scroll', async () => {
    await renderHugeGrid();
    const { width } = styleOf((await screen.findAllByLabelText(/^c0:/))[0]);
    await fireEventAsync.scroll(screen.getByLabelText('Rows'), { nativeEvent: { contentOffset: { x: 200 * width } } });
    expect(['c0', 'c200', 'c299'].filter((name) => screen.queryByText(name))).toEqual(['c200']);
  });
});

it('sets numbers to the right and text to the left', async () => {
  await renderGrid({});
  expect(['7', 'Oslo'].map((text) => styleOf(screen.getByText(text)).textAlign)).toEqual(['right', 'left']);
});

it('draws NULL unlike the text NULL', async () => {
  await renderGrid({ columns: [city], rows: [[null], ['NULL']] });
  const [missing, text] = screen.getAllByText('NULL').map(styleOf);
  expect(missing.backgroundColor).not.toBe(text.backgroundColor);
});

it('fits a column to a long number in its last row', async () => {
  await renderGrid({ columns: [id], rows: [...Array(99_999).fill(['1']), ['9007199254740993']] });
  expect(styleOf(screen.getAllByLabelText('id: 1')[0]).width).toBeGreaterThan(16 * 0.6 * 13);
});

it('lets the caller word a cell', async () => {
  await renderGrid({ wordCell: ({ columnIndex }) => (columnIndex === 1 ? 'A capital' : undefined) });
  expect(screen.getByLabelText('city: A capital')).toBeOnTheScreen();
});

it('reports a tap on the header that it is sorted by', async () => {
  const onPressHeader = jest.fn();
  await renderGrid({ onPressHeader, sort: { columnIndex: 1, direction: 'descending' } });
  await press('Sort by city, now descending');
  expect(onPressHeader).toHaveBeenCalledWith(1);
});

it('hands a tapped cell to the caller', async () => {
  const onPressCell = jest.fn();
  await renderGrid({ onPressCell });
  await press('city: Oslo');
  expect(onPressCell).toHaveBeenCalledWith({ value: 'Oslo', column: city, rowIndex: 0, columnIndex: 1 });
});

it.each([
  ['a long press', () => fireEventAsync(screen.getByLabelText('id: 7'), 'longPress')],
  ['a tap on its mark', () => press('More for row 1')],
])('asks for a row’s menu on %s', async (_, act) => {
  const onRowMenu = jest.fn();
  await renderGrid({ onRowMenu });
  await act();
  expect(onRowMenu).toHaveBeenCalledWith(0);
});
