import { evaluateLayout, textsOf } from '@test/support/widgets/iosExtension';
import { slotLayout } from '@widgets/ios/slotLayout';
import snapshot from './release1/iosSnapshot.json';

// The compiled layout gets these from the extension, not from its imports.
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));

it.each(Object.keys(snapshot.pictures))('draws a stored iOS snapshot as %s', (widgetFamily) => {
  const view = evaluateLayout(slotLayout, { json: JSON.stringify(snapshot) }, { widgetFamily });

  expect(textsOf(view)).toEqual(expect.arrayContaining(['Stock', '24']));
});
