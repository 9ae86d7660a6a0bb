import { useTranslation } from 'react-i18next';

import { useDelete } from '~/hooks/useDelete';
import { useExport } from '~/hooks/useExport';
import { useRecording } from '~/hooks/useRecording';
import { useRouter } from '~/hooks/useRouter';
import { useSettingName } from '~/hooks/useSettingName';
import { useTransfer } from '~/hooks/useTransfer';
import type { PickedSetting } from '~/lib/routes';
import { changeSettings, useSettingsStore } from '~/store/settings';
import type { IconName } from '~/views/components/icon';
import { CheckItem } from '~/views/components/list/check';
import { ListItem } from '~/views/components/list/item';
import { LinkItem } from '~/views/components/list/link';
import { SectionTitle } from '~/views/components/list/sectionTitle';
import { Page } from '~/views/components/page';
import { Inset } from '~/views/components/page/inset';
import { Note } from '~/views/components/text';
import { VoiceBanner } from '~/views/components/voiceBanner';

import { MusicRows } from './musicRows';
import { ProRows } from './proRows';
import { TextSizeRow } from './textSizeRow';
import { TraceRows } from './traceRows';

export function SettingsScene() {
  const { t } = useTranslation();
  const router = useRouter();
  const { testAlert } = useRecording();
  const { deleteAll } = useDelete();
  const exportRuns = useExport();
  const { importPicked } = useTransfer();
  const emergencyNumber = useSettingsStore(state => state.emergencyNumber);
  const verbosity = useSettingsStore(state => state.verbosity);
  const liftsOnly = useSettingsStore(state => state.liftsOnly);

  return (
    <Page rows>
      <SectionTitle title={t('settings.general')} />
      <PickerRow setting="language" icon="language-outline" />
      <PickerRow setting="units" icon="speedometer-outline" />
      <TextSizeRow />

      <SectionTitle title={t('settings.coaching')} />
      <LinkItem
        lead="flag-outline"
        title={t('settings.coach')}
        onPress={() => router.navigate('Coach')}
      />
      <PickerRow setting="verbosity" icon="chatbubble-ellipses-outline" />
      {verbosity !== 'off' && (
        <CheckItem
          lead="trending-up-outline"
          title={t('settings.liftsOnly')}
          detail={t('settings.liftsOnlyHint')}
          checked={liftsOnly}
          onPress={() => changeSettings({ liftsOnly: !liftsOnly })}
        />
      )}
      <VoiceBanner />
      <MusicRows />

      <SectionTitle title={t('settings.safety')} />
      <LinkItem
        lead="call-outline"
        title={t('screens.EmergencyNumber')}
        detail={emergencyNumber}
        onPress={() => router.navigate('EmergencyNumber')}
      />
      <ListItem
        lead="notifications-outline"
        title={t('settings.testAlert')}
        detail={t('settings.testAlertHint')}
        onPress={testAlert}
      />
      <LinkItem
        lead="phone-portrait-outline"
        title={t('screens.PhoneCheck')}
        detail={t('check.hint')}
        onPress={() => router.navigate('PhoneCheck')}
      />

      <SectionTitle title={t('screens.Paywall')} />
      <ProRows />

      <SectionTitle title={t('settings.data')} />
      <ListItem lead="share-outline" title={t('files.exportAll')} onPress={() => exportRuns()} />
      <ListItem
        lead="archive-outline"
        title={t('files.restore')}
        detail={t('files.restoreHint')}
        onPress={() => importPicked('restore')}
      />
      <ListItem
        lead="download-outline"
        title={t('files.import')}
        detail={t('files.importHint')}
        onPress={() => importPicked('import')}
      />
      <TraceRows />
      <ListItem
        lead="trash-outline"
        color="danger"
        title={t('settings.deleteAll')}
        onPress={deleteAll}
      />
      <Inset>
        <Note>{t('settings.dataHint')}</Note>
      </Inset>
    </Page>
  );
}

function PickerRow({ setting, icon }: { setting: PickedSetting; icon: IconName }) {
  const { t } = useTranslation();
  const router = useRouter();
  const nameOf = useSettingName();
  const value = useSettingsStore(state => state[setting]);

  return (
    <LinkItem
      lead={icon}
      title={t(`settings.${setting}`)}
      detail={nameOf(value)}
      onPress={() => router.navigate('Picker', { setting })}
    />
  );
}
