// A phone as release 1.0 left it. Frozen: never make firstReleasePhone.zip anew.
//
// The web build of commit 7a9f840 was driven through its own screens in Chromium, on its simulated
// sensors, over four days. It recorded three outdoor runs (one with location denied, one with two
// lifts), three laps of a hall, three lessons (two with one label, one without; the last still open)
// and a fall outside any run, imported a GPX file, deleted one of the last day's runs, bought Pro and
// changed its settings. During one more run a fall went unanswered, and `localStorage` was copied
// with the alert up, as a kill would leave it. The exports are what 1.0 then made of that copy, after
// a launch and "I'm OK".
import { strFromU8, unzipSync } from 'fflate';
import { readFileSync } from 'node:fs';

const FILES = unzipSync(readFileSync('test/firstReleasePhone.zip'));

export const KILLED_AT = Date.parse('2027-02-13T11:00:43Z');
export const STORED = JSON.parse(strFromU8(FILES['storage.json']));
/** All runs, in each format. */
export const ZIPS = { JSON: FILES['JSON.zip'], CSV: FILES['CSV.zip'], GPX: FILES['GPX.zip'] };
/** The one run of the open lesson, as JSON. */
export const SINGLE = FILES['run.json'];
export const LABEL = 'Group B, "Zoë" <10:00>';
