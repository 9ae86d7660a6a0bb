import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { openSystemSettings } from '~/lib/device/permissions';
import { blindnessOf } from '~/model/live';
import { useLiveStore } from '~/store/live';
import { Banner } from '~/views/components/banner';
import { IconButton } from '~/views/components/button/iconButton';

type Props = ComponentProps<typeof Banner>;

/** What this phone, or a missing permission, keeps the recorder from doing. */
export function SensorBanners() {
  const { t } = useTranslation();
  const feed = useLiveStore(state => state.feed);
  const blindness = useLiveStore(state => blindnessOf(state.fallWatch));
  const recording = useLiveStore(state => state.status === 'recording');
  const indoor = useLiveStore(state => Boolean(state.plan?.facility)) && recording;
  if (!feed) return null;

  const banners: (Props | false | null)[] = [
    blindness && { icon: 'warning-outline', text: t(`live.fallWatch.${blindness}`) },
    !indoor &&
      feed.location !== 'precise' && {
        icon: 'location-outline',
        text: t(`live.location.${recording ? feed.location : 'watching'}`),
        trail: (
          <IconButton
            icon="settings-outline"
            label={t('live.openSettings')}
            onPress={openSystemSettings}
          />
        ),
      },
    !feed.gyroscope && recording && { text: t('live.noGyroscope') },
    !feed.survivesLock && { icon: 'lock-open-outline', text: t('live.keepUnlocked') },
    feed.locationAsKeepAlive && { icon: 'location-outline', text: t('live.keepAlive') },
  ];
  return banners.map(banner => banner && <Banner key={banner.text} tight {...banner} />);
}
