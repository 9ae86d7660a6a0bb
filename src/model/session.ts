/** An instructor's lesson. */
export interface Session {
  id: string;
  startedAt: number;
  /** Absent only from one that has been read from a file. */
  pupilId?: string;
  /** The pupil's name as it is now; `null` when that is empty. */
  pupilLabel: string | null;
  /** Its finished runs, oldest first. */
  runIds: string[];
}
