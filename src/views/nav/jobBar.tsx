import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useJobStore } from '~/store/job';
import { IconButton } from '~/views/components/button/iconButton';
import { ListItem } from '~/views/components/list/item';
import { Meter } from '~/views/components/meter';

export function JobBar() {
  const { t } = useTranslation();
  const job = useJobStore(state => state.job);
  if (!job) return null;
  const title = t(`files.working.${job.kind}`);

  return (
    <>
      <View role="progressbar" aria-label={title} aria-valuenow={Math.round(job.progress * 100)}>
        <Meter fraction={job.progress} />
      </View>
      <ListItem
        title={title}
        trail={<IconButton icon="close" label={t('common.cancel')} onPress={job.cancel} />}
      />
    </>
  );
}
