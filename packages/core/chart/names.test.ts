import { fitNames } from './names';
import { textWidth } from './text';

const WIDTH = 120;
const centre = (part: string) => `Regional distribution centre ${part} of the wholesale and returns division`;

it('shows the part in which long names differ', () => {
  expect(fitNames(['North', 'South'].map(centre), WIDTH, 10)).toEqual([
    expect.stringContaining('North'),
    expect.stringContaining('South'),
  ]);
});

describe.each([
  ['in the middle', ['101', '102', '201'].map(centre)],
  [
    'in two far places',
    ['A', 'B'].flatMap((first) => ['1', '2'].map((second) => centre(`${first} ${centre(second)}`))),
  ],
  ['in length alone', ['x'.repeat(40), 'x'.repeat(50)]],
])('names that differ %s', (_, names) => {
  it('stay apart', () => {
    expect(new Set(fitNames(names, WIDTH, 10)).size).toBe(names.length);
  });

  it('fit', () => {
    expect(fitNames(names, WIDTH, 10).filter((text) => textWidth(text, 10) > WIDTH)).toEqual([]);
  });
});
