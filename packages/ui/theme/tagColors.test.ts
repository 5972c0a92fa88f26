import { contrast } from '@test/support/contrast';
import { darkTagColors, lightTagColors } from './tagColors';

it.each([...Object.values(lightTagColors), ...Object.values(darkTagColors)])(
  'keeps $ink readable on $ground',
  ({ ink, ground }) => {
    expect(contrast(ink, ground)).toBeGreaterThanOrEqual(4.5);
  },
);
