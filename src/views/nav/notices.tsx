import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useOfferPro } from '~/hooks/usePro';
import { useLiveStore } from '~/store/live';
import { showNotice, useNoticeStore } from '~/store/notice';
import { Banner } from '~/views/components/banner';
import { IconButton } from '~/views/components/button/iconButton';

export function Notices({ tight }: { tight?: boolean }) {
  const { t } = useTranslation();
  const notice = useNoticeStore(state => state.notice);
  const saveFailed = useLiveStore(state => state.saveFailed);
  const offerPro = useOfferPro();
  const getPro = { label: t('pro.get'), onPress: () => offerPro('limit') };

  useEffect(() => {
    if (notice) AccessibilityInfo.announceForAccessibility(notice.text);
  }, [notice]);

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
