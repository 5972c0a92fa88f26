import { setUpDemoServer } from '@test/support/demoServer';
import { openCell } from '@test/support/openCell';
import { press } from '@test/support/user';
import { fireEvent, screen } from '@testing-library/react-native';

const demo = setUpDemoServer();

async function openPhoto() {
  const ports = await openCell(demo, { type: 'varbinary(max)', bytes: Uint8Array.of(0xff, 0xd8, 0xff) });
  await screen.findByLabelText('Image in Body');
  return ports;
}

it('leads to Settings when saving to Photos is denied', async () => {
  const { photos } = await openPhoto();
  photos.allowsSaving = false;

  await press('Export');
  await press('Save to Photos');

  expect(await screen.findByText('Open Settings')).toBeOnTheScreen();
});

it('says so when the phone cannot draw the image', async () => {
  await openPhoto();

  fireEvent(screen.getByLabelText('Image in Body'), 'error');

  expect(screen.getByText('This image cannot be shown')).toBeOnTheScreen();
});

it('shows a replaced value on its page and in the grid behind it', async () => {
  const { files } = await openPhoto();
  files.offer('tiny.gif', 'GIF89a');

  await press('Replace');
  await press('Replace from Files');
  await press('Replace value');

  expect(await screen.findByText('6 bytes')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Body: 0x474946383961', { includeHiddenElements: true })).toBeOnTheScreen();
});
