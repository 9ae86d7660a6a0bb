// What the coach knows of a skier, as a backup has it.
import * as v from 'valibot';

import { FAULT_NAMES } from '~/engine/score/faults';
import { Habits } from '~/engine/score/habits';
import { STAGES } from '~/model/tip';

import { Amount, Count, Measure, Score } from './numberSchemas';

/** Far more than a coach keeps, and the whole still fits one stored value. */
const MAX_ITEMS = 100;
const MAX_WORD_LENGTH = 100;

const Word = v.pipe(v.string(), v.maxLength(MAX_WORD_LENGTH));
const Stage = v.picklist(STAGES);
const Fault = v.picklist(FAULT_NAMES);
const few = <Item extends v.GenericSchema>(item: Item) =>
  v.pipe(v.array(item), v.maxLength(MAX_ITEMS));

const FocusSchema = v.object({
  fault: Fault,
  target: Measure,
  showing: v.object({
    value: Measure,
    error: Amount,
    sides: v.nullable(v.object({ left: Measure, right: Measure })),
  }),
  descents: Count,
});

const Sums = v.pipe(v.array(Measure), v.length(new Habits().sums.length));

export const LearnerSchema = v.object({
  chosenStage: v.nullable(Stage),
  shownStage: v.nullable(Stage),
  recent: few(v.object({ t: Amount, stage: Stage, sums: Sums })),
  focus: v.nullable(FocusSchema),
  resting: v.object(v.entriesFromList(FAULT_NAMES, v.optional(Count))),
  lastScore: v.nullable(v.object({ score: Score, basis: Word })),
  drillId: v.nullable(Word),
  passedDrills: few(Word),
  worded: v.pipe(v.record(Word, Count), v.maxEntries(MAX_ITEMS)),
});

export type BackedUpLearner = v.InferOutput<typeof LearnerSchema>;
