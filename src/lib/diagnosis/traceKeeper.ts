import EventEmitter from 'eventemitter3';
import { gzipSync, strToU8 } from 'fflate';

import { MAX_TRACE_BYTES } from '~/formats/limits';
import { traceLine } from '~/formats/traceLine';
import type { TraceFile } from '~/lib/ports/traceFile';
import type { Recorder } from '~/lib/recorder/recorder';
import { SECOND_MS } from '~/util/time';
import type { Taps } from './taps';

/** Each write is a gzip member of its own, so a kill leaves a file that reads. */
const WRITE_MS = 5 * SECOND_MS;

interface Options {
  recorder: Recorder;
  taps: Taps;
  file: TraceFile;
  /** Asked as each run begins: the name for its trace, or `null` to keep none. */
  nameAt(t: number): string | null;
}

/** Keeps the raw samples of one run, as a file that `replay` reads. */
export class TraceKeeper extends EventEmitter<{ began(): void; ended(whole: boolean): void }> {
  private recording = false;
  private open: { untap(): void; text: string; length: number; writtenT: number } | null = null;

  constructor(private readonly options: Options) {
    super();
    options.recorder.on('changed', ({ now, status }) => {
      const recording = status === 'recording';
      const began = recording && !this.recording;
      this.recording = recording;
      try {
        if (began) this.begin(now);
        else if (this.open && (!recording || now - this.open.writtenT >= WRITE_MS)) this.write(now);
        if (this.open && !recording) this.end(true);
      } catch {
        this.end(false);
      }
    });
  }

  /** Also one that is still being written. */
  remove(): void {
    this.open?.untap();
    this.open = null;
    this.options.file.remove();
  }

  private begin(now: number): void {
    const { file, taps, nameAt } = this.options;
    const name = nameAt(now);
    if (!name) return;
    this.emit('began');
    file.begin(name);
    const untap = taps.add(sample => (open.text += traceLine(sample)));
    const open = (this.open = { untap, text: '', length: 0, writtenT: now });
  }

  private write(now: number): void {
    const open = this.open!;
    const { text } = open;
    Object.assign(open, { text: '', length: open.length + text.length, writtenT: now });
    if (open.length > MAX_TRACE_BYTES) throw new RangeError('The trace would be too long to read');
    if (text) this.options.file.append(gzipSync(strToU8(text), { level: 1, mtime: 0 }));
  }

  private end(whole: boolean): void {
    this.open?.untap();
    this.open = null;
    this.emit('ended', whole);
  }
}
