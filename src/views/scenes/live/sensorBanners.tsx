import { useTranslation } from 'react-i18next';

import { openSystemSettings } from '~/lib/device/permissions';
import { blindnessOf } from '~/model/live';
import { useLiveStore } from '~/store/live';
import { Banner } from '~/views/components/banner';

/** Says what this phone, or a missing permission, keeps the recorder from doing. */
export function SensorBanners() {
  const { t } = useTranslation();
  const feed = useLiveStore(state => state.feed);
  const blindness = useLiveStore(state => blindnessOf(state.fallWatch));
  const indoor = useLiveStore(
    state => Boolean(state.plan?.facility) && state.status === 'recording',
  );
  const status = useLiveStore(state => state.status);
  if (!feed || status === 'idle') return null;

  const fix = { label: t('live.openSettings'), onPress: openSystemSettings };
  return (
    <>
      {blindness && <Banner icon="warning-outline" text={t(`live.fallWatch.${blindness}`)} />}
      {!indoor && feed.location !== 'precise' && (
        <Banner
          icon="location-outline"
          text={t(`live.location.${status === 'recording' ? feed.location : 'watching'}`)}
          action={fix}
        />
      )}
      {!feed.gyroscope && status === 'recording' && <Banner text={t('live.noGyroscope')} />}
      {!feed.survivesLock && <Banner icon="lock-open-outline" text={t('live.keepUnlocked')} />}
      {feed.locationAsKeepAlive && <Banner icon="location-outline" text={t('live.keepAlive')} />}
    </>
  );
}
