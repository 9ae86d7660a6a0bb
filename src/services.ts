// Wires the device's adapters and the settings into the recorder. It runs before React and without
// it, because nothing renders while the phone is locked.
import { AppState } from 'react-native';

import { assemble } from '~/lib/assemble';
import { Purchases } from '~/lib/billing/purchases';
import { Coach } from '~/lib/coaching/coach';
import { alarm } from '~/lib/device/alarm';
import { billing } from '~/lib/device/billing';
import { dial } from '~/lib/device/dialer';
import { feed } from '~/lib/device/feed';
import { files } from '~/lib/device/files';
import { isMusicPlaying } from '~/lib/device/music';
import { notifier } from '~/lib/device/notifier';
import { simulator } from '~/lib/device/simulator';
import { speaker } from '~/lib/device/speaker';
import { keyValueStore } from '~/lib/device/storage';
import { i18n } from '~/lib/i18n';
import { playingTempo } from '~/lib/rhythm/tempoSources';
import { Narrator } from '~/lib/speech/narrator';
import { createArchive } from '~/lib/storage/archive';
import { finishClearing } from '~/lib/storage/clear';
import { createAnnouncer } from '~/lib/text/announcer';
import { createTransfer } from '~/lib/transfer/transfer';
import { isKept } from '~/model/run';
import { useCoachingStore } from '~/store/coaching';
import { useLaunchStore } from '~/store/launch';
import { useLiveStore } from '~/store/live';
import { showNotice } from '~/store/notice';
import { runsChanged, useRunsStore } from '~/store/runs';
import { changeSettings, useSettingsStore } from '~/store/settings';
import { deviceOffsetMin } from '~/util/time';

const settings = useSettingsStore.getState;
const narrator = new Narrator(speaker, () => feed.now());
const announcer = createAnnouncer(notifier, narrator);
const coach = new Coach(() => ({
  verbosity: settings().verbosity,
  pro: settings().proUnlocked,
  indoor: Boolean(useLiveStore.getState().plan?.facility),
}));

export const archive = createArchive(keyValueStore);
export const transfer = createTransfer({ archive, files, utcOffsetMin: deviceOffsetMin });

export const purchases = new Purchases(billing, {
  onUnlock: proReceiptId => changeSettings({ proUnlocked: true, proReceiptId }),
  onRevoke: () => changeSettings({ proUnlocked: false, proReceiptId: null }),
});

const crew = assemble({
  feed,
  archive,
  alarm,
  tempo: playingTempo(
    () => (settings().musicLinkEnabled ? settings().musicBpm : null),
    isMusicPlaying,
  ),
  isPro: () => settings().proUnlocked,
  utcOffsetMin: deviceOffsetMin,
});
export const { recorder, alerts } = crew;

recorder.on('turn', turn => {
  const { status, alert } = useLiveStore.getState();
  const tip = status === 'recording' && !alert ? coach.hear(turn) : null;
  if (!tip) return;
  useCoachingStore.setState({ tip });
  if (!useCoachingStore.getState().muted) narrator.say(tip.text[settings().language]);
});
recorder.on('notice', notice => showNotice({ tone: 'info', text: announcer.announce(notice) }));

crew.keeper.on('stored', runsChanged);
crew.keeper.on('tried', ({ run }) => {
  // The run of a fall alone is in History, but is not what a Stop leads to.
  if (run.state === 'finished' || (isKept(run) && run.fallCount === 0)) {
    useRunsStore.setState({ lastRecordedId: run.id });
  }
});

crew.display.on('changed', state => {
  const before = useLiveStore.getState();
  announcer.alert(state.alert);
  simulator?.holdRealTime(state.alert !== null);
  if (state.saveFailed && !before.saveFailed) announcer.announce('saveFailed');
  const began = state.status === 'recording' && before.status !== 'recording';
  // A run that starts by itself carries on the same Start.
  const pressed = began && before.status !== 'waiting';
  if (began) {
    coach.reset();
    useCoachingStore.setState({ tip: null });
  }
  if (pressed) useRunsStore.setState({ lastRecordedId: null });
  useLiveStore.setState(state);
  if (pressed && before.status === 'watching') simulator?.playFromStart();
});

/** Opens the dialler, except in a test, and never dials. The alert shows the number either way. */
export function callEmergency(): void {
  const real = Boolean(alerts.state?.fall);
  alerts.answer('called');
  if (real) void dial(settings().emergencyNumber);
}

export async function deleteAllData(): Promise<void> {
  await crew.reset();
  files.clearTemporary();
  await archive.clear();
  await useSettingsStore.persist.rehydrate();
  useCoachingStore.setState({ muted: false, tip: null });
  runsChanged();
}

async function applyLanguage(): Promise<void> {
  const { language } = settings();
  void i18n.changeLanguage(language);
  const hasVoice = await narrator.useLanguage(language);
  if (language === settings().language) useCoachingStore.setState({ voiceMissing: !hasVoice });
}

/** A voice may have been installed, or a purchase approved, while the app was away. */
function catchUp(): void {
  void applyLanguage();
  if (settings().purchaseAttempted) void purchases.refresh();
}

function reportUnreadable(error: unknown): undefined {
  showNotice({ tone: 'error', text: i18n.t('errors.read'), detail: String(error) });
}

export async function launch(): Promise<void> {
  // A "Delete all data" that a kill cut short must end before the settings are read.
  await finishClearing(keyValueStore).catch(reportUnreadable);
  await useSettingsStore.persist.rehydrate();
  catchUp();
  AppState.addEventListener('change', state => state === 'active' && catchUp());
  useSettingsStore.subscribe((now, before) => now.language !== before.language && applyLanguage());
  useCoachingStore.subscribe((now, before) => now.muted && !before.muted && narrator.silence());
  const recovered = await crew.launch().catch(reportUnreadable);
  if (recovered?.length) {
    const text = i18n.t(recovered.some(isKept) ? 'home.recovered' : 'home.recoveredShort');
    showNotice({ tone: 'info', text });
  }
  notifier.onFallAction(action => (action === 'ok' ? alerts.answer('ok') : callEmergency()));
  useLaunchStore.setState({ ready: true });
  files.clearTemporary();
}
