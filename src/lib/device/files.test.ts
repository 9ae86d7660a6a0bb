import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { files } from './files';
import { traceFile } from './traceFile';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(), isAvailableAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

async function share(...chunks) {
  const outgoing = files.create('run.csv', 'text/csv');
  chunks.forEach(outgoing.append);
  await outgoing.share();
  return new File(shareAsync.mock.lastCall[0]);
}

function pickerCopy() {
  new Directory(Paths.cache, 'DocumentPicker').create({ idempotent: true });
  const copy = new File(Paths.cache, 'DocumentPicker', 'track.gpx');
  copy.write('<gpx/>');
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: copy.uri }] });
  return copy;
}

test('two exports of one name are shared whole, under that name', async () => {
  const first = await share('Sölden,', new Uint8Array([49]));
  const second = await share('Zermatt');
  expect([await first.text(), await second.text()]).toEqual(['Sölden,1', 'Zermatt']);
  expect(second.name).toBe('run.csv');
  expect(shareAsync).toHaveBeenLastCalledWith(second.uri, { mimeType: 'text/csv' });
});

test('a picked file is read, and its copy removed', async () => {
  const copy = pickerCopy();
  const picked = await files.pick();
  expect(picked.size).toBe(6);
  expect(new TextDecoder().decode(await picked.bytes())).toBe('<gpx/>');
  expect(new TextDecoder().decode(await picked.bytes(4))).toBe('<gpx');
  picked.discard();
  expect(copy.exists).toBe(false);
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await files.pick()).toBeNull();
});

test('clearing removes exports and picked copies, and is harmless when there are none', async () => {
  const left = [await share('x'), pickerCopy()];
  files.clearTemporary();
  files.clearTemporary();
  expect(left.map(file => file.exists)).toEqual([false, false]);
});

describe('the trace file', () => {
  const free = bytes => jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(bytes);

  test('replaces the last, outlasts the clearing at launch, and is shared whole', async () => {
    free(2 ** 30);
    for (const name of ['old.gz', 'new.gz']) {
      traceFile.begin(name);
      traceFile.append(new Uint8Array([49]));
      traceFile.append(new Uint8Array([50]));
    }
    files.clearTemporary();
    expect(traceFile.describe()).toEqual({ name: 'new.gz', bytes: 2 });
    await traceFile.share();
    expect(await new File(shareAsync.mock.lastCall[0]).text()).toBe('12');
    traceFile.remove();
    expect(traceFile.describe()).toBeNull();
  });

  test('leaves the last of the storage to the run', () => {
    free(2 ** 20);
    traceFile.begin('run.gz');
    expect(() => traceFile.append(new Uint8Array([49]))).toThrow('short');
    expect(traceFile.describe()).toBeNull();
  });
});
