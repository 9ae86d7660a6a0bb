/** An instructor's lesson. */
export interface Session {
  id: string;
  startedAt: number;
  pupilLabel: string | null;
  /** Its finished runs, oldest first. */
  runIds: string[];
}
