// Runs as a terminal shows them.
import { type Run, type RunRecord, SUBSCORES, type SubscoreName } from '~/model/run';
import { SECOND_MS, wallClock } from '~/util/time';

const KMH_PER_MS = 3.6;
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

const kmh = (speedMs: number) => `${(speedMs * KMH_PER_MS).toFixed(1)} km/h`;

function localTime(t: number, run: Run): string {
  return new Date(wallClock(t, run.utcOffsetMin)).toISOString().slice(0, 19).replace('T', ' ');
}

function duration({ startedAt, endedAt }: Run): string {
  const seconds = Math.round(((endedAt ?? startedAt) - startedAt) / SECOND_MS);
  return `${Math.floor(seconds / 60)} min ${seconds % 60} s`;
}

function score({ score, subscores, noScoreReason }: Run): string {
  if (score === null || !subscores) return `none: ${NO_SCORE[noScoreReason ?? 'noTurns']}`;
  const measured = SUBSCORES.filter(name => subscores[name] !== null);
  return `${score} (${measured.map(name => `${SUBSCORE_LABELS[name]} ${subscores[name]}`).join(', ')})`;
}

function runLines({ run, points, turns, falls }: RunRecord, index: number): string[] {
  const left = turns.filter(turn => turn.side === 'left').length;
  const rows = [
    ['Score', score(run)],
    ['Turns', `${turns.length} (${left} left, ${turns.length - left} right)`],
    ['Vertical', `${Math.round(run.verticalM)} m`],
  ];
  if (points.some(point => point.speedMs !== null)) {
    rows.push(['Distance', `${(run.distanceM / 1000).toFixed(2)} km`]);
    rows.push(['Speed', `max ${kmh(run.maxSpeedMs)}, average ${kmh(run.avgSpeedMs)}`]);
  }
  for (const { t, peakG } of falls) {
    rows.push(['Fall', `${localTime(t, run)}, ${peakG.toFixed(1)} g`]);
  }
  const state = run.state === 'discarded' ? ', discarded as too short' : '';
  return [
    `  Run ${index + 1}: ${localTime(run.startedAt, run)}, ${duration(run)}, ${run.mode}${state}`,
    ...rows.map(([label, value]) => `    ${label!.padEnd(10)}${value}`),
  ];
}

export function summary(file: string, records: RunRecord[]): string {
  const lines = records.length > 0 ? records.flatMap(runLines) : ['  No runs.'];
  return `${[file, ...lines].join('\n')}\n`;
}
