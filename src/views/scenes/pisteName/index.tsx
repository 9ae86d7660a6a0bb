import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { SceneProps } from '~/hooks/useRouter';
import { useStored } from '~/hooks/useStored';
import { MAX_NAME_LENGTH } from '~/model/day';
import { TextForm } from '~/views/components/form';
import { Pending } from '~/views/components/page/pending';

export function PisteNameScene({ route: { params } }: SceneProps<'PisteName'>) {
  const { t } = useTranslation();
  const { data, failed } = useStored(useCallback(archive => archive.piste(params), [params]));
  if (!data) return <Pending failed={failed || data === null} />;

  return (
    <TextForm
      fields={[{ name: 'name', label: t('piste.label'), maxLength: MAX_NAME_LENGTH }]}
      stored={{ name: data.name }}
      write={(archive, { name }) => archive.namePiste(params, name)}
    />
  );
}
