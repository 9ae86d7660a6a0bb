import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { SCENARIOS } from '~/sim/scenarios';
import { DEFAULT_START_T as START_T } from '~/sim/simulate';
import { gpxOf, later, skiedFixes, WRITERS, zipOf } from '~test/trackFiles';
import { version } from '../package.json';

const folder = mkdtempSync(join(tmpdir(), 'ski-cli-'));
const bundle = join(folder, 'ski-coach.cjs');
const options = { cwd: folder, encoding: 'utf8', env: { ...process.env, TZ: 'Europe/Vienna' } };

const cli = (...args) => spawnSync(process.execPath, [bundle, ...args], options);
const onTerminal = (...args) =>
  spawnSync(process.execPath, ['-r', './terminal.cjs', bundle, ...args], options);
const shell = line => spawnSync('sh', ['-c', line, process.execPath, bundle], options);
const lines = ({ stdout }) => stdout.trimEnd().split('\n').map(JSON.parse);
const write = (name, content) => writeFileSync(join(folder, name), content);
const trace = name => [...SCENARIOS[name](START_T)].map(row => JSON.stringify(row)).join('\n');

beforeAll(() => {
  // The package's own build, sent elsewhere.
  execFileSync('npm', ['run', '-s', 'prepare', '--', `--outfile=${bundle}`]);
  write('turns.trace.jsonl', trace('eightTurns'));
  write('laps.trace.jsonl.gz', gzipSync(trace('indoorLaps')));
  write('terminal.cjs', 'process.stdout.isTTY = true;');
  write('bad.trace.jsonl', '["baro",1,900]\noops');
  write('turns.gpx', cli('export', '--format', 'gpx', 'turns.trace.jsonl').stdout);
});
afterAll(() => rmSync(folder, { recursive: true }));

describe('replay', () => {
  test('scores the built-in run', () => {
    const result = cli('replay');
    const [{ runs }] = lines(result);
    expect([result.status, result.stderr]).toEqual([0, '']);
    expect(runs).toMatchObject([{ state: 'finished', startedAt: '2027-01-09T09:30:00.000Z' }]);
    expect(runs[0].turns).toHaveLength(30);
    expect(runs[0].score).toBeGreaterThan(70);
  });

  test('gives one line a file, in order, and goes on after a failure', () => {
    const result = cli('replay', 'bad.trace.jsonl', 'missing', '.', 'turns.trace.jsonl');
    expect(result.status).toBe(1);
    expect(lines(result)).toMatchObject([
      { file: 'bad.trace.jsonl', error: expect.stringMatching(/^Unreadable trace: line 2/) },
      { file: 'missing', error: 'Cannot open the file: no such file or directory' },
      { file: '.', error: expect.stringContaining('directory') },
      { file: 'turns.trace.jsonl', runs: [{ turnCount: 8, utcOffsetMin: 60 }] },
    ]);
  });

  test('takes a hall and a tempo', () => {
    const [{ runs }] = lines(cli('replay', '--indoor', '80', 'laps.trace.jsonl.gz'));
    expect(runs.map(run => run.mode)).toEqual(['indoor', 'indoor', 'indoor']);
    expect(runs.map(run => run.turns[0].descent)).toEqual([1, 2, 3]);
    const [{ runs: withMusic }] = lines(cli('replay', '--bpm=104'));
    expect(withMusic[0].subscores.rhythm).toEqual(expect.any(Number));
  });

  test('prints a summary on a terminal', () => {
    const { stdout, stderr } = onTerminal('replay', 'turns.trace.jsonl', 'missing');
    expect(stdout).toMatch(/^turns.trace.jsonl\n {2}Run 1: 2027-01-09 10:30:00, 0 min 28 s/);
    expect(stdout).toMatch(
      /Score +\d+ \(edge control \d+.*\n +Style +carved\n +Turns +8 \(4 left, 4 right\)/,
    );
    expect(stdout).toMatch(/Descent +Start +Score.*\n +1 +10:30:0\d +\d+ +8 +\d+ m +0\.\d+ km/);
    expect(stderr).toBe('ski-coach: missing: Cannot open the file: no such file or directory\n');
  });

  test('gives no zero on a terminal for what was not measured', () => {
    const { stdout } = onTerminal('replay', '--indoor=80', 'laps.trace.jsonl.gz');
    expect(stdout).toMatch(/Distance +—\n +Speed +—\n.*\n +1 .* \d+ m +— +— +skidded\n/);
  });

  test('loses nothing to a slow reader, and ends quietly when the reader leaves', () => {
    const many = `"$0" "$1" replay ${'turns.trace.jsonl '.repeat(20)}`;
    const slow = shell(`${many} | (sleep 1; cat)`);
    expect(slow.stdout.length).toBeGreaterThan(2 ** 17);
    expect(lines(slow)).toHaveLength(20);
    expect(shell(`${many} | head -c 5`)).toMatchObject({ stdout: '{"fil', stderr: '' });
  });
});

test('import reads GPX, and refuses what is none', () => {
  const result = cli('import', 'turns.gpx', 'turns.trace.jsonl');
  expect(result.status).toBe(1);
  expect(lines(result)).toMatchObject([
    { runs: [{ mode: 'imported', score: null }] },
    { error: expect.stringMatching(/^Unreadable GPX/) },
  ]);
});

test('an archive is one file, with all its runs and what went wrong in it', () => {
  const fixes = skiedFixes(60);
  const cut = gpxOf(fixes).subarray(0, 900);
  const days = {
    'b.fit': WRITERS.FIT(later(fixes, 86_400_000)),
    'a.gpx': gpxOf(fixes),
    'a.tcx': WRITERS.TCX(fixes),
  };
  write('all.zip', zipOf({ ...days, 'cut.gpx': cut, 'run.gpx': gpxOf(fixes, { type: 'Run' }) }));
  write('bad.zip', zipOf({ 'cut.gpx': cut }));
  const result = cli('import', 'all.zip', 'bad.zip');
  const error = 'Unreadable GPX: the file is cut short';
  expect(result.status).toBe(1);
  expect(lines(result)).toEqual([
    {
      file: 'all.zip',
      duplicates: 1,
      leftOut: 1,
      failures: [{ file: 'all.zip/cut.gpx', error }],
      runs: ['10', '11'].map(day =>
        expect.objectContaining({ startedAt: `2026-01-${day}T08:00:00.000Z` }),
      ),
    },
    {
      file: 'bad.zip',
      error: `${error} in cut.gpx`,
      failures: [{ file: 'bad.zip/cut.gpx', error }],
    },
  ]);
  expect(cli('export', '--format=csv', '--run=2', 'all.zip')).toMatchObject({
    status: 1,
    stdout: expect.stringMatching(/^time_utc.*\r\n2026-01-11/),
    stderr: `ski-coach: all.zip/cut.gpx: ${error}\n`,
  });
  expect(onTerminal('import', 'all.zip')).toMatchObject({
    stdout: expect.stringMatching(/Run 2:[^]*Already there: 1\n {2}Left out as other sports: 1\n$/),
    stderr: `ski-coach: all.zip/cut.gpx: ${error}\n`,
  });
});

test('import reads a pipe', () => {
  expect(lines(shell('gzip < turns.gpx | "$0" "$1" import /dev/stdin'))).toMatchObject([
    { runs: [{}] },
  ]);
});

describe('export', () => {
  test('keeps a backup’s labels', () => {
    const backup = JSON.parse(cli('export', '--format', 'json', 'turns.trace.jsonl').stdout);
    backup.labels.day = { name: 'Powder', note: 'Cold' };
    write('backup.json.gz', gzipSync(JSON.stringify(backup)));
    expect(JSON.parse(cli('export', '--format', 'json', 'backup.json.gz').stdout).labels).toEqual(
      backup.labels,
    );
  });

  test('tells a trace from a GPX file by its content', () => {
    const modeOf = file => JSON.parse(cli('export', '--format', 'json', file).stdout).run.mode;
    expect(['turns.trace.jsonl', 'turns.gpx'].map(modeOf)).toEqual(['outdoor', 'imported']);
  });

  test('asks which of several runs is meant', () => {
    const laps = (...more) => cli('export', '--indoor=80', 'laps.trace.jsonl.gz', ...more);
    expect(laps('--format=csv')).toMatchObject({
      status: 2,
      stdout: '',
      stderr: expect.stringContaining('3 runs: choose one with --run 1 to 3'),
    });
    const { run } = JSON.parse(laps('--format=json', '--run=3').stdout);
    expect(Date.parse(run.startedAt) - START_T).toBeGreaterThan(300_000);
    expect(laps('--format=gpx', '--run=1')).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining('no positions'),
    });
  });
});

test('--help and --version', () => {
  expect(cli('--help')).toMatchObject({ status: 0, stdout: expect.stringContaining('Usage:') });
  expect(cli('--version')).toMatchObject({ status: 0, stdout: `${version}\n` });
});

test.each([
  ['', 'No command given'],
  ['score', 'no command "score"'],
  ['replay --fast', "Unknown option '--fast'"],
  ['replay --indoor turns.trace.jsonl', "the hall's drop in metres"],
  ['replay --bpm 0', '--bpm takes'],
  ['replay --format csv', 'replay does not take --format'],
  ['import', 'needs a GPX file'],
  ['export turns.gpx', 'needs --format'],
  ['export --format csv', 'exactly one file'],
  ['export --format csv --bpm 100 turns.gpx', 'are for a trace'],
  ['export --format csv --run 2 turns.gpx', 'no run 2'],
])('"ski-coach %s" is a mistake that is named', (call, cause) => {
  expect(cli(...call.split(' ').filter(Boolean))).toMatchObject({
    status: 2,
    stdout: '',
    stderr: expect.stringContaining(cause),
  });
});
