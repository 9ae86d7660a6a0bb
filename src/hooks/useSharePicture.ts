import { fromBase64 } from '@exodus/bytes/base64.js';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { files } from '~/lib/device/files';
import { shareFile } from '~/lib/transfer/shareFile';
import { showNotice } from '~/store/notice';

/** Shares what a view shows as a PNG, which holds nothing but its pixels. */
export function useSharePicture(name: string) {
  const { t } = useTranslation();
  const view = useRef<View>(null);
  const [busy, setBusy] = useState(false);

  const share = async () => {
    setBusy(true);
    try {
      const png = fromBase64(await captureRef(view, { format: 'png', result: 'base64' }));
      await shareFile(files, { name: `${name}.png`, mimeType: 'image/png' }, append => append(png));
    } catch (error) {
      showNotice({ tone: 'error', text: t('errors.picture'), detail: String(error) });
    } finally {
      setBusy(false);
    }
  };
  return { view, busy, share };
}
