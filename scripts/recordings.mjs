// What the checks on labelled recordings share. Each takes a FOLDER with the traces and an
// index.jsonl, which has a line for each with its `file` and `set`, and these labels:
//   calf: `level`, `style` and `turns` ([startT, side] each). Its name begins with phone and date.
//   chest: `skiing` ([fromT, toT]) and `turnCount`.
//   a set of falls: `fall`. The file is SET/SUBJECT_….
import { greatest } from 'd3-array';
import { buildSync } from 'esbuild';
import { readFileSync } from 'node:fs';
import { basename, join, relative } from 'node:path';
import { compileFunction } from 'node:vm';

import { sourceOf } from '../src/formats/content';
import { readTrace } from '../src/formats/readTrace';

const folder = process.argv[2];

/** The labels of the recordings that are `wanted`, each with its `samples`. */
export async function* recordings(wanted) {
  if (!folder) {
    console.error(`Usage: npx tsx ${relative('.', process.argv[1])} FOLDER`);
    process.exit(2);
  }
  const lines = readFileSync(join(folder, 'index.jsonl'), 'utf8').trim().split('\n');
  for (const labels of lines.map(line => JSON.parse(line)).filter(wanted)) {
    const trace = await readTrace(sourceOf(readFileSync(join(folder, labels.file))));
    yield { ...labels, samples: [...trace] };
  }
}

export async function recordingsOf(set) {
  const all = [];
  for await (const recording of recordings(labels => labels.set === set)) all.push(recording);
  return all;
}

/** One phone on one date. The data names no skiers. */
export const sessionOf = ({ file }) => /^.*\d{4}-\d\d-\d\d/.exec(basename(file))[0];

/** For each session, the trial with most `merit` on the other sessions, and its `runs` in this one. */
export function leaveOutSessions(trials, merit) {
  return [...new Set(trials[0].runs.map(run => run.session))].map(session => {
    const best = greatest(trials, ({ runs }) => merit(runs.filter(run => run.session !== session)));
    return { ...best, session, runs: best.runs.filter(run => run.session === session) };
  });
}

/**
 * Bundles the app's own modules. The result loads them anew, with the value that
 * `change(name, value)` gives for each of the `constants`.
 */
export function tunable(modules, constants) {
  const contents = modules.map(name => `export * from '${name}';`).join('');
  const stdin = { contents, resolveDir: join(import.meta.dirname, '..') };
  let code = buildSync({ stdin, bundle: true, format: 'cjs', write: false }).outputFiles[0].text;
  for (const name of constants) {
    const declaration = new RegExp(`var ${name} = ([^;]+);`);
    if (!declaration.test(code)) throw new Error(`${modules.join(' and ')} have no ${name}`);
    code = code.replace(declaration, `var ${name} = changeConstant('${name}', $1);`);
  }
  const load = compileFunction(code, ['module', 'changeConstant']);
  return (change = (_name, value) => value) => {
    const module = {};
    load(module, change);
    return module.exports;
  };
}
