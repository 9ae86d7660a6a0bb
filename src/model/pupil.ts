/** Someone whom the owner teaches. Either text may be empty. */
export interface Pupil {
  id: string;
  name: string;
  notes: string;
}
