import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLiveStore } from '~/store/live';
import { useNoticeStore } from '~/store/notice';

import { useBanners } from './sensorBanners';

/** The height that the large speed needs with the header, the coach and the controls; and one banner's. */
const NEEDED = { page: 700, banner: 90 };

/** Whether the speeds fit at their full size, without pushing anything out of sight. */
export function useRoom(): boolean {
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const notice = useNoticeStore(state => state.notice !== null);
  const saveFailed = useLiveStore(state => state.saveFailed);
  const banners = useBanners().length + Number(notice) + Number(saveFailed);
  return height - top - bottom >= NEEDED.page + banners * NEEDED.banner;
}
