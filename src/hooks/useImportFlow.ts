import { useNavigationState } from '@react-navigation/native';
import { useEffect } from 'react';

import { onlyDayOf } from '~/lib/transfer/report';
import { useImportsStore } from '~/store/imports';
import { useJobStore } from '~/store/job';

import { useRouter } from './useRouter';
import { useTransfer } from './useTransfer';

/** Imports the files that are opened with the app, and leads to what each import has brought. */
export function useImportFlow(): void {
  const router = useRouter();
  const { importOpened } = useTransfer();
  const { opened, report, isNews } = useImportsStore();
  const isBusy = useJobStore(state => state.isBusy);
  // A skier in gloves must not find the Stop button gone.
  const isLive = useNavigationState(({ routes, index }) => routes[index]?.name === 'Live');

  useEffect(() => {
    if (opened.length > 0 && !isBusy && !isNews) void importOpened();
  }, [opened, isBusy, isNews, importOpened]);

  useEffect(() => {
    if (!report || !isNews || isLive) return;
    useImportsStore.setState({ isNews: false });
    const day = onlyDayOf(report);
    if (day === null) router.navigate('ImportReport');
    else router.navigate('Day', { day });
  }, [report, isNews, isLive, router]);
}
