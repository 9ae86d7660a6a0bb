// docs/run.schema.json: the schema that restoring checks, with what each field means. The words are
// here and not in that schema, so that they stay out of the phone's bundle.
import { toJsonSchema } from '@valibot/to-json-schema';

import { RunFileSchema, SHARED_SCHEMAS } from '~/formats/jsonSchema';

const SUBSCORE = 'See scoring.md. null where it could not be measured.';

/** By a field's name, or by `parent.name` where a name has several meanings. */
const MEANINGS = {
  format: 'Marks the file as this app’s.',
  version:
    'Rises only when an older app would misread the file. Readers ignore fields that they do not know.',
  run: 'The run, as the command line also prints it.',

  session: 'The lesson that the run belongs to, or null.',
  'session.id': 'The lesson’s id.',
  'session.startedAt': 'When the lesson began.',
  pupilId: 'The pupil’s id.',
  pupilLabel: 'The pupil’s name, or null without one.',
  runIds: 'The lesson’s finished runs, oldest first.',

  labels: 'What the skier has written around the run.',
  day: 'The run’s local day.',
  name: 'As it was typed or imported. It may be empty.',
  note: 'The day’s note.',
  pistes: 'Each named piste that fits a descent of the run.',
  line: 'Where the piste goes. Any descent that matches it has the name.',
  'line.lat': 'The latitude of its top.',
  'line.lon': 'The longitude of its top.',
  way: 'The east and the north of each later corner, in steps of 5 m from the top.',
  pupil: 'Only in a lesson.',
  'pupil.id': 'The same as session.pupilId.',
  notes: 'The instructor’s notes on the pupil.',
  learner:
    'What the coach knows of the pupil, for the app’s own use: see src/lib/coaching/learner.ts.',

  corrected: 'Only for a run that the skier has corrected.',
  corrections: 'Oldest first.',
  type: '"kind" gives the time from startT to endT that kind. "trim" keeps only that time.',
  original: 'The run as it was recorded.',

  id: 'The run’s id. That of an import follows from its track.',
  startedAt: 'The run’s start.',
  endedAt: 'The run’s end.',
  utcOffsetMin: 'Minutes east of UTC where it started.',
  mode: 'Recorded outdoors or in a hall, or imported.',
  facilityId: 'The hall’s code, indoors.',
  sessionId: 'The id of its lesson.',
  state: '"discarded" does not count, and is kept only for a fall or for a hall’s lower slope.',
  distanceM: 'Metres. A run’s is the sum over its descents.',
  verticalM:
    'Metres descended. A run’s is the sum over its descents. In any other segment, the difference in height between its ends.',
  maxSpeedMs: 'Metres a second, in descents: see speed.md.',
  avgSpeedMs: 'Metres a second, while moving in descents.',
  movingS: 'Seconds of moving in descents.',
  turnCount: 'How many turns it has. In an import they are estimated from the positions.',
  measured: 'Which figures a sensor stood behind. The others are 0, and mean unknown.',
  speed: 'Distance, speeds and moving time.',
  vertical: 'The vertical.',
  'Measured.turns': 'The turn count.',
  score: 'See scoring.md. null without one.',
  subscores: 'The parts of the score.',
  edgeControl: SUBSCORE,
  turnQuality: SUBSCORE,
  rhythm: SUBSCORE,
  balance: SUBSCORE,
  speedControl: SUBSCORE,
  scoreVersion: 'The version of the scales that gave the score; null without a score.',
  style: 'That of most turns; null without a score, and for a run of release 1.0.',
  noScoreReason: 'Why the score is null.',
  workOn: 'The faults that its turns show beyond the noise, worst first.',
  fallCount: 'The length of falls.',
  descentCount: 'How many of its segments are descents.',
  countsTowardLimit: 'Whether it used one of the day’s free runs.',
  sensorGapS: 'Seconds during which the motion sensors delivered nothing.',

  points: 'About one a second, in time order.',
  runId: 'The run’s id.',
  t: 'Its time.',
  lat: 'Degrees, WGS 84. A fall has the last known position.',
  lon: 'Degrees, WGS 84.',
  altM: 'Metres above sea level, or above the ellipsoid in a run of release 1.0.',
  speedMs: 'Metres a second.',
  pressureHpa: 'Air pressure in hectopascals.',
  phase: 'Its segment’s kind, but "skiing" or "stopped" within a descent.',
  afterGap: 'The way from the point before is unknown.',

  turns: 'In time order.',
  'turns.id': 'Made from the run’s id and the index, so the same in every export.',
  index: 'Its place in the run, from 0.',
  side: 'The way that the skier turned.',
  startT: 'Its start.',
  endT: 'Its end.',
  edgeAngleDeg: 'An estimate in degrees; null for a turn read from positions.',
  radiusM: 'Metres; null without a speed.',
  quality: 'null for a turn read from positions.',
  descent: 'The number of the descent that holds its middle.',
  measures:
    'All that a score needs beside the edge angle: see TurnMeasures in src/model/run.ts. null for a turn read from positions, or recorded by release 1.0.',

  falls: 'All of them, also those that a trim has left outside the run.',
  'falls.id': 'The fall’s id.',
  peakG: 'The peak of the impact, in g.',
  outcome: 'How the alert was answered.',

  segments: 'In time order. They cover the run from start to end.',
  kind: 'Only a descent adds to the run’s figures, turns and score.',
  number: 'From 1, through the owner’s runs of the day or those of the lesson, as on screen.',

  holes:
    'Only in a damaged run: the times that it lacks. Its lists then need not cover it, or match its counts and sums.',
  lost: 'The list that lacks this time. The summary includes the falls.',
};

/** Their own fields are defined where their meaning points. */
const DEFINED_IN_CODE = ['learner', 'measures'];

/** Throws for a field that has no meaning here. */
function describeFields(schema, parent) {
  for (const inner of [schema.items, schema.anyOf, schema.oneOf].flat()) {
    if (inner) describeFields(inner, parent);
  }
  for (const [name, field] of Object.entries(schema.properties ?? {})) {
    const description = MEANINGS[`${parent}.${name}`] ?? MEANINGS[name];
    if (!description) throw new Error(`${parent}.${name} needs a meaning.`);
    schema.properties[name] = { description, ...field };
    if (!DEFINED_IN_CODE.includes(name)) describeFields(field, name);
  }
}

export function publishedSchema() {
  const schema = toJsonSchema(RunFileSchema, { typeMode: 'input', definitions: SHARED_SCHEMAS });
  for (const [name, part] of Object.entries({ file: schema, ...schema.$defs })) {
    describeFields(part, name);
  }
  return schema;
}
