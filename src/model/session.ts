/** An instructor's lesson. */
export interface Session {
  id: string;
  startedAt: number;
  pupilId: string;
  /** The pupil's name as it is now; `null` when that is empty. */
  pupilLabel: string | null;
  /** Its finished runs, oldest first. */
  runIds: string[];
}

/** As a backup has it. One of release 1.0 names no pupil, and has the one of its label. */
export type BackedUpSession = Omit<Session, 'pupilId'> & { pupilId?: string };
