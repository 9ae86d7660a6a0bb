/** A covered ski hall. */
export interface Facility {
  code: string;
  /** `null` for a general entry that stands for any hall of this height. */
  name: string | null;
  dropM: number;
  country: string | null;
}
