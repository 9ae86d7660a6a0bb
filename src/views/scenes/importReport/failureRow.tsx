import { fileErrorText } from '~/lib/text/errorText';
import type { Failure } from '~/lib/transfer/report';
import { Icon } from '~/views/components/icon';
import { ListItem } from '~/views/components/list/item';

export function FailureRow({ file, error }: Failure) {
  const { text, detail } = fileErrorText(error);
  const cause = `${text}. ${detail}`;

  return (
    <ListItem
      testID="import-failure"
      lead={<Icon name="warning-outline" color="danger" />}
      // A path has no spaces at which its line could break.
      title={file.replace(/[/_]/g, '$&\u200B')}
      detail={error.detail ? `${cause} (${error.detail})` : cause}
    />
  );
}
