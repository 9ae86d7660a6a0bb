// Wires the device's adapters and the settings into the recorder. It runs before React and without
// it, because the screen hears nothing while the phone is locked.
import { fileStamp } from '~/formats/timeText';
import { isSounding } from '~/lib/alert/fallAlert';
import { assemble } from '~/lib/assemble';
import { Purchases } from '~/lib/billing/purchases';
import { Coaching } from '~/lib/coaching/coaching';
import { hemisphereOfRegion } from '~/lib/days/seasons';
import { alarm } from '~/lib/device/alarm';
import { billing } from '~/lib/device/billing';
import { dial } from '~/lib/device/dialer';
import { feed } from '~/lib/device/feed';
import { files } from '~/lib/device/files';
import { deviceLocale } from '~/lib/device/locale';
import { isMusicPlaying } from '~/lib/device/music';
import { notifier } from '~/lib/device/notifier';
import { onOpened } from '~/lib/device/openWith';
import { simulator } from '~/lib/device/simulator';
import { speaker } from '~/lib/device/speaker';
import { keyValueStore } from '~/lib/device/storage';
import { traceFile } from '~/lib/device/traceFile';
import { isVisible, onVisibility } from '~/lib/device/visibility';
import { vitals } from '~/lib/device/vitals';
import { PhoneCheck } from '~/lib/diagnosis/phoneCheck';
import { Taps } from '~/lib/diagnosis/taps';
import { TraceKeeper } from '~/lib/diagnosis/traceKeeper';
import { i18n } from '~/lib/i18n';
import { playingTempo } from '~/lib/rhythm/tempoSources';
import { Narrator } from '~/lib/speech/narrator';
import { createArchive } from '~/lib/storage/archive';
import { finishClearing } from '~/lib/storage/clear';
import { Announcer } from '~/lib/text/announcer';
import { errorText } from '~/lib/text/errorText';
import { createCoachText } from '~/lib/text/coachText';
import { FallPost } from '~/lib/text/fallPost';
import { createFormat } from '~/lib/text/format';
import { allowsMusicLink } from '~/lib/tiers';
import { createTransfer } from '~/lib/transfer/transfer';
import { Warden } from '~/lib/watch/warden';
import { endOfRun, isKept } from '~/model/run';
import { useCoachingStore } from '~/store/coaching';
import { useDiagnosisStore } from '~/store/diagnosis';
import { forgetImports, queueOpened } from '~/store/imports';
import { useLaunchStore } from '~/store/launch';
import { useLiveStore } from '~/store/live';
import { showNotice } from '~/store/notice';
import { runsChanged, useRunsStore } from '~/store/runs';
import { changeSettings, loadSettings, useSettingsStore } from '~/store/settings';
import { deviceOffsetMin } from '~/util/time';

const settings = useSettingsStore.getState;
const narrator = new Narrator(speaker, () => feed.now());
const announcer = new Announcer(notifier, narrator);
const fallPost = new FallPost(notifier, () => settings().emergencyNumber);

export const archive = createArchive(keyValueStore, {
  hemisphere: hemisphereOfRegion(deviceLocale().regionCode),
});

export const purchases = new Purchases(billing, {
  onUnlock: proReceiptId => changeSettings({ proUnlocked: true, proReceiptId }),
  onRevoke: () => changeSettings({ proUnlocked: false, proReceiptId: null }),
});

const taps = new Taps(feed);
const crew = assemble({
  feed: taps.feed,
  store: keyValueStore,
  archive,
  alarm,
  tempo: playingTempo(
    () =>
      settings().musicLinkEnabled && allowsMusicLink(settings().proUnlocked)
        ? settings().musicBpm
        : null,
    isMusicPlaying,
  ),
  isPro: () => settings().proUnlocked,
  utcOffsetMin: deviceOffsetMin,
});
export const { recorder, alerts } = crew;
const warden = new Warden(recorder, vitals);

recorder.on('notice', notice =>
  showNotice({
    tone: 'info',
    text: announcer.notice(notice, warden.blindness),
    leadsToPro: notice === 'limitReached',
  }),
);

warden.on('alive', watching => announcer.alive(watching));
warden.on('blind', blindness => announcer.blind(blindness));
warden.on('warning', warnings => {
  const text = announcer.warn(warnings);
  // That one is over by the time the screen is seen.
  if (!warnings.includes('lockPauses')) showNotice({ tone: 'error', text });
});

/** When Start was last pressed. A run that this closed, of another skier, is saved only afterwards. */
let pressedT = -Infinity;

crew.keeper.on('stored', runsChanged);
crew.keeper.on('tried', ({ run }) => {
  if (endOfRun(run) <= pressedT) return;
  // The run of a fall alone is in History, but is not what a Stop leads to.
  if (run.state === 'finished' || (isKept(run) && run.fallCount === 0)) {
    useRunsStore.setState({ lastRecordedId: run.id });
  }
});

crew.display.on('changed', state => {
  const before = useLiveStore.getState();
  announcer.alarm(isSounding(state.alert));
  if (state.alert !== before.alert) fallPost.follow(state.alert);
  simulator?.holdRealTime(state.alert !== null);
  if (state.saveFailed && !before.saveFailed) announcer.warn(['saveFailed']);
  // A run that starts by itself carries on the same Start.
  const pressed =
    state.status === 'recording' && before.status !== 'recording' && before.status !== 'waiting';
  if (pressed) {
    pressedT = recorder.now();
    useRunsStore.setState({ lastRecordedId: null });
  }
  useLiveStore.setState(state);
  if (pressed && before.status === 'watching') simulator?.playFromStart();
});

export const coaching = new Coaching({
  recorder,
  store: keyValueStore,
  archive,
  settings: () => ({ verbosity: settings().verbosity, pro: settings().proUnlocked }),
  alarmSounds: () => isSounding(alerts.state),
});
const coachIsHeard = () => !settings().muted && settings().verbosity !== 'off';
coaching.on('changed', view => useCoachingStore.setState(view));
coaching.on('goodTurn', () => coachIsHeard() && speaker.chime());
coaching.on('tip', ({ text }) => {
  if (coachIsHeard() && !settings().liftsOnly) narrator.say(text[settings().language]);
});
coaching.on('debrief', debrief => {
  const { language, units } = settings();
  const text = createCoachText(i18n.t, createFormat(language, units), language);
  if (coachIsHeard()) announcer.say(text.debrief(debrief).join(' ').trim());
});

export const transfer = createTransfer({
  archive,
  files,
  utcOffsetMin: deviceOffsetMin,
  ownerCoach: coaching.owner,
});

export const phoneCheck = new PhoneCheck({
  recorder,
  alerts,
  taps,
  alarm,
  vitals,
  isVisible,
  say: what => announcer.say(i18n.t(`check.say.${what}`)),
});
phoneCheck.on('changed', check => useDiagnosisStore.setState({ check }));

const traceKeeper = new TraceKeeper({
  recorder,
  taps,
  file: traceFile,
  nameAt: t =>
    settings().keepNextTrace ? `run-${fileStamp(t, deviceOffsetMin(t))}.trace.jsonl.gz` : null,
});
const showTrace = () => useDiagnosisStore.setState({ trace: traceFile.describe() });
traceKeeper.on('began', () => {
  changeSettings({ keepNextTrace: false });
  useDiagnosisStore.setState({ trace: 'writing' });
});
traceKeeper.on('ended', whole => {
  showTrace();
  if (!whole) showNotice({ tone: 'error', text: i18n.t('trace.cutShort') });
});

export function removeTrace(): void {
  traceKeeper.remove();
  showTrace();
}

/** Opens the dialler, except in a test, and never dials. The alert shows the number either way. */
export function callEmergency(): void {
  const isTest = alerts.state?.fall === null;
  alerts.answer('called');
  if (!isTest) void dial(settings().emergencyNumber);
}

export async function deleteAllData(): Promise<void> {
  await transfer.stop();
  forgetImports();
  await crew.reset();
  await coaching.drop();
  files.clearTemporary();
  removeTrace();
  await archive.clear();
  await loadSettings();
  await coaching.load();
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
  if (settings().purchaseAttempted || settings().proUnlocked) void purchases.refresh();
}

function reportUnreadable(error: unknown): undefined {
  showNotice({ tone: 'error', text: errorText(error, 'errors.read'), detail: String(error) });
}

/** A button may have been pressed while the app did not run. */
function followLockScreen(): void {
  if (!alerts.state) fallPost.follow(null);
  notifier.onFallAction(action => (action === 'ok' ? alerts.answer('ok') : callEmergency()));
}

export async function launch(): Promise<void> {
  const opened = onOpened(queueOpened);
  // A "Delete all data" that a kill cut short must end before the settings are read.
  await finishClearing(keyValueStore).catch(reportUnreadable);
  const settingsKept = await loadSettings();
  catchUp();
  onVisibility(visible => (visible ? catchUp() : warden.hidden()));
  await coaching.load();
  useSettingsStore.subscribe((now, before) => {
    if (now.language !== before.language) void applyLanguage();
    if (now.muted && !before.muted) narrator.silence();
    if (now.proUnlocked !== before.proUnlocked) coaching.owner.followTier();
  });
  // What the last launch has left on the lock screen is no longer true.
  announcer.alive(false);
  const recovered = await crew.launch(followLockScreen).catch(reportUnreadable);
  const news = [
    // A run that found no room has the banner that says so.
    recovered?.length &&
      !recovered.some(({ id }) => archive.isHeld(id)) &&
      i18n.t(recovered.some(isKept) ? 'home.recovered' : 'home.recoveredShort'),
    crew.display.state.status !== 'idle' && i18n.t('home.watchResumed'),
    !settingsKept && i18n.t('errors.settingsLost'),
  ].filter(Boolean);
  if (news.length > 0) showNotice({ tone: settingsKept ? 'info' : 'error', text: news.join(' ') });
  // The store knows of a purchase that the settings have lost.
  if (!settingsKept) void purchases.refresh();
  // The clearing spares the files that this has told of.
  await opened;
  files.clearTemporary();
  useLaunchStore.setState({ ready: true });
  if (useDiagnosisStore.getState().trace === null) showTrace();
  // What this leaves undone, the first query that needs it does.
  void archive.tidy().catch(() => {});
}
