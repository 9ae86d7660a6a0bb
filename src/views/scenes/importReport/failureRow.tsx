import { useTranslation } from 'react-i18next';

import type { Failure } from '~/lib/transfer/report';
import { Icon } from '~/views/components/icon';
import { ListItem } from '~/views/components/list/item';

export function FailureRow({ file, error: { kind, reason, detail } }: Failure) {
  const { t } = useTranslation();
  const cause = `${t(`files.failed.${kind}`)}. ${t(`files.reason.${reason}`)}`;

  return (
    <ListItem
      testID="import-failure"
      lead={<Icon name="warning-outline" color="danger" />}
      // A path has no spaces at which its line could break.
      title={file.replace(/[/_]/g, '$&\u200B')}
      detail={detail ? `${cause} (${detail})` : cause}
    />
  );
}
