import { type Photos, savingDenied } from '@core/ports/photos';
import { FakeFiles } from './FakeFiles';

export class FakePhotos implements Photos {
  /** Its `offer` sets the photo that the user picks next. */
  readonly picker = new FakeFiles();
  readonly saved: { name: string; bytes: Uint8Array }[] = [];
  allowsSaving = true;

  pick() {
    return this.picker.pick();
  }

  async save(name: string, bytes: Uint8Array) {
    if (!this.allowsSaving) throw savingDenied();
    this.saved.push({ name, bytes });
  }

  makeViewable(name: string) {
    return { uri: `file:///${name}`, discard: () => undefined };
  }
}
