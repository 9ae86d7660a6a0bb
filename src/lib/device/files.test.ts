import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { AppState, Linking } from 'react-native';

import { files } from './files';
import { onOpened } from './openWith';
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
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: copy.uri, name: 'Monday.gpx' }],
  });
  return copy;
}

test('two exports of one name are shared whole, under that name', async () => {
  const first = await share('Sölden,', new Uint8Array([49]));
  const second = await share('Zermatt');
  expect([await first.text(), await second.text()]).toEqual(['Sölden,1', 'Zermatt']);
  expect(second.name).toBe('run.csv');
  expect(shareAsync).toHaveBeenLastCalledWith(second.uri, { mimeType: 'text/csv' });
});

async function textOf(picked, at = 0, count = 99) {
  return new TextDecoder().decode(await (await picked.open()).read(at, count));
}
const settle = () => new Promise(setImmediate);

test('a picked file is read anywhere, and its copy removed', async () => {
  const copy = pickerCopy();
  const [picked] = await files.pick();
  expect(getDocumentAsync.mock.lastCall).toMatchObject([{ multiple: true }]);
  expect([picked.name, (await picked.open()).size]).toEqual(['Monday.gpx', 6]);
  expect([await textOf(picked), await textOf(picked, 1, 3)]).toEqual(['<gpx/>', 'gpx']);
  picked.discard();
  await settle();
  expect(copy.exists).toBe(false);
  await expect(picked.open()).rejects.toThrow();
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await files.pick()).toEqual([]);
});

describe('a file that is opened with the app', () => {
  function inboxFile(name) {
    new Directory(Paths.document, 'Inbox').create({ idempotent: true });
    const file = new File(Paths.document, 'Inbox', name);
    file.write(name);
    return file;
  }

  async function launchedWith(url) {
    const opened = [];
    Linking.getInitialURL.mockResolvedValue(url);
    await onOpened(file => opened.push(file));
    const [, event] = Linking.addEventListener.mock.lastCall;
    const [, change] = AppState.addEventListener.mock.lastCall;
    return {
      opened,
      open: later => event({ url: later }),
      show: () => (change('active'), settle()),
    };
  }

  test('on iOS outlasts the clearing at launch, is told of once, and is removed after', async () => {
    const [left, first, second] = ['left.gpx', 'Sölden 1.gpx', 'b.fit'].map(inboxFile);
    const { opened, open, show } = await launchedWith(first.uri);
    open(first.uri);
    open(second.uri);
    files.clearTemporary();
    expect(opened.map(({ name }) => name)).toEqual(['Sölden 1.gpx', 'b.fit']);
    expect([left.exists, await textOf(opened[0])]).toEqual([false, 'Sölden 1.gpx']);
    opened.forEach(file => file.discard());
    await show();
    expect([first.exists, second.exists, opened.length]).toEqual([false, false, 2]);
  });

  test('on Android is copied, also when only a new screen has its address', async () => {
    const original = new File('content://mail/attachments/primary%3ADownload%2Fday.slopes');
    original.create({ intermediates: true });
    original.write('PK');
    const { opened, show } = await launchedWith(null);
    Linking.getInitialURL.mockResolvedValue(original.uri);
    await show();
    expect([opened[0].name, await textOf(opened[0])]).toEqual(['day.slopes', 'PK']);
    opened[0].discard();
    await show();
    expect([original.exists, new Directory(Paths.cache, 'incoming').list(), opened.length]).toEqual(
      [true, [], 1],
    );
  });

  test('is never a link, or one of the app’s own files', async () => {
    const { opened, open } = await launchedWith('app.offlineskicoach://home');
    open(new File(Paths.document, 'runs.db').uri);
    open(`${Paths.document.uri}Inbox/../runs.db`);
    expect(opened).toEqual([]);
  });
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
