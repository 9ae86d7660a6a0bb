import { useTranslation } from 'react-i18next';

import { useFormat } from '~/hooks/useFormat';
import { usePro } from '~/hooks/usePro';
import type { FullDescent } from '~/lib/days/descents';
import { sidesOf } from '~/lib/days/totals';
import { dotted } from '~/lib/text/format';
import { showsSubscore } from '~/lib/tiers';
import { basisOf, estimatesTurns, known, secondsOf, SIDES, SUBSCORES } from '~/model/run';
import { Banner } from '~/views/components/banner';
import { Card } from '~/views/components/card';
import { MoreWithPro } from '~/views/components/score/moreWithPro';
import { Table } from '~/views/components/table';

export interface Compared {
  both: FullDescent[];
  names: string[];
}

export function FiguresCard({ both, names }: Compared) {
  const { t } = useTranslation();
  const format = useFormat();
  const pro = usePro();
  const unknown = format.number(null);
  const subscores = SUBSCORES.filter(name => showsSubscore(pro, name));
  const bases = both.flatMap(({ descent }) => (descent.score === null ? [] : basisOf(descent)));
  const row = (label: string, show: (detail: FullDescent) => string) => ({
    label,
    values: both.map(show),
  });

  const rows = [
    row(t('run.score'), ({ descent }) => format.number(descent.score)),
    ...subscores.map(name =>
      row(t(`subscore.${name}.name`), ({ descent }) =>
        format.number(descent.subscores?.[name] ?? null),
      ),
    ),
    row(t('compare.style'), ({ descent: { style } }) => (style ? t(`style.${style}`) : unknown)),
    row(t('run.turnCount'), ({ run, descent }) =>
      format.count(known(descent).turnCount, estimatesTurns(run)),
    ),
    ...SIDES.map(side =>
      row(dotted([t('sides.edge'), t(`turn.${side}`)]), ({ turns }) =>
        format.degrees(sidesOf(turns)[side].edgeAngleDeg),
      ),
    ),
    row(t('run.time'), ({ descent }) => format.duration(secondsOf(descent))),
    row(t('run.vertical'), ({ descent }) => format.height(known(descent).verticalM)),
    row(t('run.distance'), ({ descent }) => format.distance(known(descent).distanceM)),
    row(t('run.maxSpeed'), ({ descent }) => format.speed(known(descent).maxSpeedMs)),
    row(t('run.avgSpeed'), ({ descent }) => format.speed(known(descent).avgSpeedMs)),
  ];

  return (
    <Card>
      {new Set(bases).size > 1 && <Banner text={t('compare.unlike')} />}
      <Table
        testID="side-by-side"
        heads={names}
        rows={rows.filter(({ values }) => values.some(value => value !== unknown))}
      />
      {bases.length > 0 && subscores.length < SUBSCORES.length && <MoreWithPro />}
    </Card>
  );
}
