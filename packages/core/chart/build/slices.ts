import { hasValue } from '../thin';
import { type Arrangement, arrangeCategories } from './arrange';
import type { Draft, Track } from './track';
import { NoPicture, notes, states } from './words';

/** A track of one sample for each slice of a pie. */
export function cutSlices(draft: Draft, arrangement: Arrangement): Draft {
  const [whole] = draft.tracks;
  const samples = whole.samples.filter(hasValue);
  const hasNegative = samples.some(({ y }) => y < 0);
  const hasPositive = samples.some(({ y }) => y > 0);
  if (hasNegative && hasPositive) throw new NoPicture(states.mixedSigns());
  if (!hasNegative && !hasPositive) throw new NoPicture(states.allZero());

  const arranged = arrangeCategories({ ...draft, tracks: [{ ...whole, samples }] }, arrangement);
  const { axis } = arranged;
  const tracks = arranged.tracks[0].samples.map(
    (sample, ink): Track => ({
      name: axis.label(sample),
      ink: sample.x === axis.otherAt ? 'other' : ink,
      samples: [sample],
    }),
  );
  const nulls = whole.samples.length - samples.length;
  const sliceNotes = [...arranged.notes];
  if (nulls > 0) sliceNotes.push(notes.leftOut(nulls, 'slice', whole.name));
  if (hasNegative) sliceNotes.push(notes.negative());
  return { axis, tracks, notes: sliceNotes };
}
