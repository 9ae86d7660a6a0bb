import type { Split } from '~/lib/lesson/comparison';
import type { DescentRef, Season } from '~/model/day';
import type { Settings } from '~/model/settings';

export type TabRoutes = {
  Home: undefined;
  History: undefined;
  Progress: undefined;
  Settings: undefined;
};

export type PickedSetting = keyof Pick<Settings, 'language' | 'units' | 'verbosity'>;
export type PaywallReason = 'limit' | 'export' | 'general';

export type StackRoutes = {
  Welcome: undefined;
  Permissions: undefined;
  Tabs: { screen: keyof TabRoutes } | undefined;
  Live: undefined;
  Summary: { runId: string };
  Day: { day: number };
  DayNote: { day: number };
  Descent: DescentRef;
  PisteName: DescentRef;
  PickDescent: DescentRef;
  SideBySide: { refs: [DescentRef, DescentRef] };
  Correct: { runId: string };
  Share: { day: number } | DescentRef;
  Season: Season;
  ImportReport: undefined;
  IndoorSetup: { sessionId: string | null };
  NewSession: undefined;
  Session: { sessionId: string };
  Comparison: { sessionId: string };
  TakeHome: { sessionId: string; split: Split };
  Pupil: { pupilId: string };
  PupilNotes: { pupilId: string };
  MoveRun: { runId: string };
  Hall: { day: number; facilityId: string };
  Paywall: { reason: PaywallReason };
  Picker: { setting: PickedSetting };
  EmergencyNumber: undefined;
  Tempo: undefined;
  PhoneCheck: undefined;
  Coach: undefined;
  Drill: { drillId: string };
};
