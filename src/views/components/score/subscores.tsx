import { usePro } from '~/hooks/usePro';
import { isScoredWhole } from '~/lib/text/caveat';
import { showsSubscore } from '~/lib/tiers';
import { type Descent, INDOOR_SUBSCORES, type Run, SUBSCORES } from '~/model/run';
import { SPACE } from '~/util/theme';

import { Card } from '../card';
import { Measurements } from './measurements';
import { MoreWithPro } from './moreWithPro';
import { SubscoreRow } from './subscoreRow';

/** The subscores of a run, or of one of its descents. */
export function SubscoresCard({ run, descent }: { run: Run; descent?: Descent }) {
  const pro = usePro();
  const { subscores } = descent ?? run;
  if (!subscores) return null;

  const names = run.mode === 'indoor' ? INDOOR_SUBSCORES : SUBSCORES;
  const shown = names.filter(name => showsSubscore(pro, name));
  return (
    <Card style={{ gap: SPACE.xs }}>
      {shown.map(name => (
        <SubscoreRow key={name} name={name} value={subscores[name]}>
          {!isScoredWhole(run) && subscores[name] !== null && (
            <Measurements runId={run.id} descent={descent} name={name} />
          )}
        </SubscoreRow>
      ))}
      {shown.length < names.length && <MoreWithPro />}
    </Card>
  );
}
