import { usePro } from '~/hooks/usePro';
import { showsSubscore } from '~/lib/tiers';
import { type Descent, INDOOR_SUBSCORES, type Run, SUBSCORES } from '~/model/run';

import { Measurements } from './measurements';
import { MoreWithPro } from './moreWithPro';
import { SubscoreRow } from './subscoreRow';

/** The subscores of a run, or of one of its descents. */
export function SubscoreList({ run, descent }: { run: Run; descent?: Descent }) {
  const pro = usePro();
  const { subscores, style } = descent ?? run;
  if (!subscores) return null;
  const names = run.mode === 'indoor' ? INDOOR_SUBSCORES : SUBSCORES;
  const shown = names.filter(name => showsSubscore(pro, name));
  // Release 1.0 kept no measurements, and so has no style either.
  const measured = style !== null;

  return (
    <>
      {shown.map(name => (
        <SubscoreRow
          key={name}
          name={name}
          value={subscores[name]}
          brief={!!descent}
          detail={
            measured &&
            subscores[name] !== null && (
              <Measurements runId={run.id} descent={descent} name={name} />
            )
          }
        />
      ))}
      {shown.length < names.length && <MoreWithPro />}
    </>
  );
}
