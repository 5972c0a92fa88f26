import { describeOnHermes, runOnHermes } from './support/runOnHermes';

describeOnHermes('the import’s readers on Hermes', () => {
  let results: Record<string, unknown>;

  beforeAll(() => {
    results = runOnHermes('importing');
  });

  it.each(['windows', 'utf8', 'utf16'])('read a spreadsheet’s CSV in %s', (encoding) => {
    expect(results[encoding]).toEqual([
      ['groß;weiß', '1219.95', '2026-04-23'],
      ['', '7.50', null],
    ]);
  });

  it('load the Access library, and read a file’s header with it', () => {
    expect(results.access).toBe('Page 2 does not exist');
  });
});
