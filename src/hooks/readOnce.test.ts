import { runsChanged } from '~/store/runs';

import { readOnce } from './readOnce';

test('one read serves all, until it fails or the archive changes', async () => {
  const read = jest.fn().mockRejectedValueOnce(new Error('busy'));
  read.mockResolvedValueOnce('first').mockResolvedValueOnce('second');
  await expect(readOnce('key', read)).rejects.toThrow('busy');
  expect([await readOnce('key', read), await readOnce('key', read)]).toEqual(['first', 'first']);
  runsChanged();
  expect(await readOnce('key', read)).toBe('second');
});
