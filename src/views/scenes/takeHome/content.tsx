import { useTranslation } from 'react-i18next';

import type { Drill } from '~/lib/coaching/drills';
import type { Change } from '~/lib/lesson/comparison';
import { scoreName } from '~/lib/text/scoreName';
import type { Language } from '~/model/settings';
import { Card } from '~/views/components/card';
import { INK } from '~/views/components/picture';
import { Column } from '~/views/components/stack';
import { Table } from '~/views/components/table';
import { AppText } from '~/views/components/text';

interface Props {
  language: Language;
  changes: Change[];
  drill: Drill | null;
}

export function Content({ language, changes, drill }: Props) {
  const { t } = useTranslation(undefined, { lng: language });
  const improved = changes.filter(({ clear, delta }) => clear && delta! > 0);
  const passage = (title: string, text: string) => (
    <Column>
      <AppText {...INK} weight="heavy">
        {title}
      </AppText>
      <AppText {...INK}>{text}</AppText>
    </Column>
  );

  return (
    <>
      <Card>
        <Table
          testID="before-after"
          heads={[t('comparison.before'), t('comparison.after')]}
          rows={changes.map(({ name, before, after }) => ({
            label: scoreName(name, t),
            values: [before, after].map(String),
          }))}
        />
      </Card>
      {passage(
        t('takeHome.improved'),
        improved.map(({ name, delta }) => `${scoreName(name, t)}\u00a0+${delta}`).join(', ') ||
          t('takeHome.nothingYet'),
      )}
      {drill && passage(t('takeHome.drill', { name: drill.name[language] }), drill.how[language])}
    </>
  );
}
