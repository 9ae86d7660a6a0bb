// What the readers make of a file, for their tests.
import { sourceOf } from '~/formats/content';
import { readAny } from '~/formats/readAny';

export async function foundIn(file, step = async _fraction => {}) {
  const found = [];
  const bytes = file instanceof Uint8Array ? file : Buffer.from(file);
  for await (const one of readAny(sourceOf(bytes), step)) found.push(one);
  return found;
}

/** The days of a file that holds one track. */
export async function daysIn(file) {
  const [{ days, error }, ...others] = await foundIn(file);
  if (error) throw error;
  expect(others).toEqual([]);
  return days;
}

export async function dayIn(file) {
  const days = await daysIn(file);
  expect(days).toHaveLength(1);
  return days[0];
}

/** For each thing in a file, by its path: the number of its days, `backup`, or why it was refused. */
export async function outcomesOf(file) {
  const found = await foundIn(file);
  return Object.fromEntries(
    found.map(({ path, days, error }) => [path, error?.reason ?? days?.length ?? 'backup']),
  );
}

export const reasonOf = async file => (await outcomesOf(file))[''];
