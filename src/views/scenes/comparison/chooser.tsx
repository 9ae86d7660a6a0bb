import { useTranslation } from 'react-i18next';

import { LEAST_RUNS, type Pairing, type Split, thirdOf } from '~/lib/lesson/comparison';
import type { Run } from '~/model/run';
import { Stepper } from '~/views/components/stepper';
import { AppText } from '~/views/components/text';
import { Toggle } from '~/views/components/toggle';

interface Props {
  runs: Run[];
  numberOf(runId: string): number;
  split: Split;
  pairing: Pairing;
  onChoose(split: Split): void;
}

/** Which runs are set against which. A way is offered only where it differs from the others. */
export function Chooser({ runs, numberOf, split, pairing, onChoose }: Props) {
  const { t } = useTranslation();
  const ways = (['ends', 'thirds', 'choice'] as const).filter(by =>
    by === 'thirds' ? thirdOf(runs) : by === 'ends' || runs.length > LEAST_RUNS,
  );
  const ids = { before: pairing.before[0]!.id, after: pairing.after.at(-1)!.id };
  const at = (side: keyof Pairing) => runs.findIndex(({ id }) => id === ids[side]);
  /** The earlier stays before the later. */
  const step = (side: keyof Pairing, by: number) => {
    const run = runs[at(side) + by];
    const meets = run?.id === ids[side === 'before' ? 'after' : 'before'];
    return run && !meets ? () => onChoose({ by: 'choice', ...ids, [side]: run.id }) : undefined;
  };

  return (
    <>
      {ways.length > 1 && (
        <Toggle
          label={t('session.compare')}
          options={ways}
          chosen={split.by}
          nameOf={by => t(`comparison.${by}`)}
          onChoose={by => onChoose(by === 'choice' ? { by, ...ids } : { by })}
        />
      )}
      {split.by === 'choice' ? (
        (['before', 'after'] as const).map(side => {
          const name = t(`comparison.${side}`);
          return (
            <Stepper
              key={side}
              title={`${name}: ${t('session.run', { number: numberOf(ids[side]) })}`}
              back={{ label: `${name}: ${t('comparison.earlierRun')}`, onPress: step(side, -1) }}
              on={{ label: `${name}: ${t('comparison.laterRun')}`, onPress: step(side, 1) }}
            />
          );
        })
      ) : (
        <AppText color="muted">{t('comparison.basis', { count: pairing.before.length })}</AppText>
      )}
    </>
  );
}
