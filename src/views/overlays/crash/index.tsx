import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from '~/views/components/button';
import { Page } from '~/views/components/page';
import { Empty } from '~/views/components/page/empty';

/** Stands in for screens that failed to render. The recorder lives outside them and goes on. */
export function Crash({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <Page>
      <Empty icon="construct-outline" text={t('errors.crash')}>
        <Button huge label={t('errors.backHome')} onPress={resetErrorBoundary} />
      </Empty>
    </Page>
  );
}
