// Runs as a terminal shows them.
import { localTime } from '~/formats/timeText';
import {
  type Descent,
  isDescent,
  known,
  type Run,
  type RunRecord,
  SUBSCORES,
  type SubscoreName,
} from '~/model/run';
import { SECOND_MS } from '~/util/time';

const KMH_PER_MPS = 3.6;
const UNKNOWN = '—';
const DESCENT_COLUMNS = [
  'Descent',
  'Start',
  'Score',
  'Turns',
  'Vertical',
  'Distance',
  'Max',
  'Style',
];
const COLUMN_WIDTH = 11;
const SUBSCORE_LABELS: Record<SubscoreName, string> = {
  edgeControl: 'edge control',
  turnQuality: 'turn quality',
  rhythm: 'rhythm',
  balance: 'balance',
  speedControl: 'speed control',
};
const NO_SCORE = {
  noTurns: 'no turns were found',
  noGyroscope: 'there is no gyroscope',
  imported: 'an imported track has no motion data',
};

const inUnit = (unit: string, factor: number, digits: number) => (value: number | null) =>
  value === null ? null : `${(value * factor).toFixed(digits)} ${unit}`;
const kmh = inUnit('km/h', KMH_PER_MPS, 1);
const km = inUnit('km', 1 / 1000, 2);
const metres = inUnit('m', 1, 0);

function duration({ startedAt, endedAt }: Run): string {
  const seconds = Math.round(((endedAt ?? startedAt) - startedAt) / SECOND_MS);
  return `${Math.floor(seconds / 60)} min ${seconds % 60} s`;
}

function score({ score, subscores, noScoreReason, descentCount }: Run): string {
  if (descentCount === 0 && score === null) return 'none: no descent was found';
  if (score === null || !subscores) return `none: ${NO_SCORE[noScoreReason ?? 'noTurns']}`;
  const measured = SUBSCORES.filter(name => subscores[name] !== null);
  return `${score} (${measured.map(name => `${SUBSCORE_LABELS[name]} ${subscores[name]}`).join(', ')})`;
}

function descentLines(descents: Descent[], first: number, run: Run): string[] {
  if (descents.length === 0) return [];
  const rows = descents.map((descent, index) => {
    const { turnCount, verticalM, distanceM, maxSpeedMs } = known(descent);
    return [
      first + index,
      localTime(descent.startT, run.utcOffsetMin).slice(-8),
      descent.score,
      turnCount,
      metres(verticalM),
      km(distanceM),
      kmh(maxSpeedMs),
      descent.style,
    ];
  });
  return [DESCENT_COLUMNS, ...rows].map(row =>
    row.map(cell => String(cell ?? UNKNOWN).padStart(COLUMN_WIDTH)).join(''),
  );
}

export function summary(
  { run, segments, turns, falls }: RunRecord,
  number: number,
  firstDescent: number,
): string {
  const { turnCount, verticalM, distanceM, maxSpeedMs, avgSpeedMs } = known(run);
  const left = turns.filter(turn => turn.side === 'left').length;
  const rows = [
    ['Score', score(run)],
    ['Style', run.style],
    ['Turns', turnCount === null ? null : `${turnCount} (${left} left, ${turnCount - left} right)`],
    ['Vertical', metres(verticalM)],
    ['Distance', km(distanceM)],
    ['Speed', maxSpeedMs === null ? null : `max ${kmh(maxSpeedMs)}, average ${kmh(avgSpeedMs)}`],
    ...falls.map(({ t, peakG }) => [
      'Fall',
      `${localTime(t, run.utcOffsetMin)}, ${peakG.toFixed(1)} g`,
    ]),
  ];
  const state = run.state === 'discarded' ? ', not counted' : '';
  return [
    `  Run ${number}: ${localTime(run.startedAt, run.utcOffsetMin)}, ${duration(run)}, ${run.mode}${state}`,
    ...rows.map(([label, value]) => `    ${label!.padEnd(10)}${value ?? UNKNOWN}`),
    ...descentLines(segments.filter(isDescent), firstDescent, run),
    '',
  ].join('\n');
}
