import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { createQueryClient } from './queryClient';
import { useJob } from './useJob';

function renderJob(work) {
  const client = createQueryClient();
  const wrapper = ({ children }) => <QueryClientProvider client={client}>{children}</QueryClientProvider>;
  return renderHook(() => useJob(work), { wrapper });
}

it('runs once when it is started twice in a row', async () => {
  const work = jest.fn().mockResolvedValue('done');
  const { result } = renderJob(work);

  act(() => {
    result.current.start(1);
    result.current.start(2);
  });

  await waitFor(() => expect(result.current.result).toBe('done'));
  expect(work).toHaveBeenCalledTimes(1);
});

it('can be started again after a failure', async () => {
  const { result } = renderJob(jest.fn().mockRejectedValueOnce(new Error('Lost')).mockResolvedValue('done'));
  act(() => result.current.start(1));
  await waitFor(() => expect(result.current.error).not.toBeNull());

  act(() => result.current.start(2));

  await waitFor(() => expect(result.current.result).toBe('done'));
});

it('is cancelled when its caller goes', async () => {
  const work = jest.fn().mockReturnValue(new Promise(() => undefined));
  const { result, unmount } = renderJob(work);
  act(() => result.current.start(1));
  await waitFor(() => expect(result.current.isPending).toBe(true));

  unmount();

  expect(work.mock.calls[0][1].aborted).toBe(true);
});
