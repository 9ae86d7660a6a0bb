import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useOfferPro } from '~/hooks/usePro';
import { useLiveStore } from '~/store/live';
import { showNotice, useNoticeStore } from '~/store/notice';
import { SECOND_MS } from '~/util/time';
import { Banner } from '~/views/components/banner';
import { IconButton } from '~/views/components/button/iconButton';

/** Long enough to be read twice. */
const NEWS_MS = 15 * SECOND_MS;

/** `tight` is for Live Run, which needs the room: there, mere news goes by itself. */
export function Notices({ tight }: { tight?: boolean }) {
  const { t } = useTranslation();
  const notice = useNoticeStore(state => state.notice);
  const saveFailed = useLiveStore(state => state.saveFailed);
  const underWay = useLiveStore(({ status }) => status === 'recording' || status === 'waiting');
  const offerPro = useOfferPro();
  const getPro = { label: t('pro.get'), onPress: () => offerPro('limit') };

  useEffect(() => {
    if (notice) AccessibilityInfo.announceForAccessibility(notice.text);
  }, [notice]);

  const passes = tight && underWay && notice?.tone === 'info' && !notice.undo && !notice.leadsToPro;
  useEffect(() => {
    if (!passes) return;
    const timer = setTimeout(() => showNotice(null), NEWS_MS);
    return () => clearTimeout(timer);
  }, [passes, notice]);

  return (
    <>
      {saveFailed && <Banner tight={tight} icon="warning-outline" text={t('notify.saveFailed')} />}
      {notice && (
        <Banner
          tight={tight}
          icon={notice.tone === 'error' ? 'warning-outline' : undefined}
          text={notice.text}
          detail={notice.detail}
          action={
            notice.undo
              ? { label: t('common.undo'), onPress: notice.undo }
              : notice.leadsToPro
                ? getPro
                : undefined
          }
          trail={
            <IconButton icon="close" label={t('common.dismiss')} onPress={() => showNotice(null)} />
          }
        />
      )}
    </>
  );
}
