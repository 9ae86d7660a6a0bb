import { Buffer } from 'node:buffer';

import { atOnce } from '~/engine/steps';
import { sourceOf } from '~/formats/content';
import { createArchive } from '~/lib/storage/archive';
import { runOfTrack } from '~/lib/transfer/trackRun';
import { createTransfer } from '~/lib/transfer/transfer';

import { faultyStore } from './faultyStore';
import { idOf } from './runFiles';

export const quietJob = () => ({ onProgress() {}, signal: new AbortController().signal });

/** A job that is cancelled when its progress reaches `fraction`. */
export function cancelledAt(fraction) {
  const controller = new AbortController();
  const onProgress = done => done >= fraction && controller.abort();
  return { onProgress, signal: controller.signal };
}

/** The run that the app would have recorded of these fixes. */
export function recordingOf(fixes, n = 0, changes = {}) {
  const record = atOnce(runOfTrack({ fixes: [...fixes], pressures: [] }, idOf(n), 60));
  return { ...record, run: { ...record.run, mode: 'outdoor', ...changes } };
}

export function pickedFile(name, bytes) {
  const picked = {
    name,
    discarded: false,
    open: async () => sourceOf(typeof bytes === 'string' ? Buffer.from(bytes) : bytes),
    discard: () => void (picked.discarded = true),
  };
  return picked;
}

/** The transfer service over the real archive, with a disk, a share sheet and a picker to watch. */
export function transferRig(values = new Map(), ownerCoach = undefined) {
  const disk = faultyStore(values);
  const archive = createArchive(disk.store);
  const device = { canShare: true, freeBytes: Infinity, picked: [], created: [] };
  const files = {
    canShare: async () => device.canShare,
    create(name, mimeType) {
      const parts = [];
      const file = { name, mimeType, state: 'open', bytes: () => Buffer.concat(parts) };
      device.created.push(file);
      return {
        append(chunk) {
          if ((device.freeBytes -= chunk.length) < 0) throw new Error('No space left on device');
          parts.push(Buffer.from(chunk));
        },
        share: async () => void (file.state = 'shared'),
        discard: () => void (file.state = 'discarded'),
      };
    },
    pick: async () => device.picked,
    clearTemporary() {},
  };
  const transfer = createTransfer({ archive, files, utcOffsetMin: () => 60, ownerCoach });

  /** Picks all of `named` at once. */
  function importFiles(named, job = quietJob()) {
    device.picked = Object.entries(named).map(([name, bytes]) => pickedFile(name, bytes));
    return transfer.importPicked(job);
  }

  return {
    disk,
    archive,
    device,
    files,
    transfer,
    importFiles,
    importBytes: (bytes, job) => importFiles({ file: bytes }, job),
    async zipOfAll(format) {
      await transfer.shareAll(format, quietJob());
      return device.created.at(-1).bytes();
    },
    /** Every stored run, whole, oldest first. */
    async records() {
      const { runs } = await archive.newest(Infinity);
      return Promise.all(runs.toReversed().map(run => archive.read(run.id)));
    },
  };
}
