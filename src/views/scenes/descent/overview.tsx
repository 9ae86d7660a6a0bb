import { greatest, least } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRouter } from '~/hooks/useRouter';
import { usePupilName } from '~/hooks/useSession';
import { type FullDescent, refOf } from '~/lib/days/descents';
import { sidesOf } from '~/lib/days/totals';
import { type Turn } from '~/model/run';
import { ActionBar } from '~/views/components/button/bar';
import { Card } from '~/views/components/card';
import { Remark, RemarkCard } from '~/views/components/coach/remark';
import { SidesCard } from '~/views/components/descent/sides';
import { TurnRow } from '~/views/components/descent/turnRow';
import { SectionTitle } from '~/views/components/list/sectionTitle';
import { Inset } from '~/views/components/page/inset';
import { ScoreCard } from '~/views/components/score';
import { SubscoresCard } from '~/views/components/score/subscores';

import { LineCard } from './lineCard';
import { PisteCard } from './pisteCard';
import { usePiste } from './usePiste';

interface Props {
  detail: FullDescent;
  /** Whether what lies below the first screenful is due. */
  whole: boolean;
  onPick(t: number): void;
  onShow(turn: Turn): void;
  /** Tells how far down the page the trace is. */
  onTrackAt(y: number): void;
}

/** Everything above the turn list. */
export function Overview({ detail, whole, onPick, onShow, onTrackAt }: Props) {
  const { t } = useTranslation();
  const router = useRouter();
  const { run, descent, number, turns } = detail;
  const ref = refOf(detail);
  const piste = usePiste(detail, whole);
  const pupil = usePupilName(run.sessionId);
  const best = greatest(turns, turn => turn.quality ?? NaN);
  const worst = least(turns, turn => turn.quality ?? NaN);
  const noted = (turn: Turn, note: string) => (
    <TurnRow turn={turn} index={turns.indexOf(turn)} note={note} onPress={() => onShow(turn)} />
  );

  return (
    <>
      <Inset>
        <ScoreCard
          run={run}
          descent={descent}
          title={piste?.name || t('descent.numbered', { number })}
        >
          {pupil !== null && <Remark testID="whose" icon="person" lead={pupil} />}

          <ActionBar
            actions={[
              {
                icon: 'git-compare-outline',
                label: t('compare.action'),
                onPress: () => router.push('PickDescent', ref),
              },
              {
                icon: 'image-outline',
                label: t('screens.Share'),
                onPress: () => router.push('Share', ref),
              },
              run.state === 'finished' && {
                icon: 'cut-outline',
                label: t('screens.Correct'),
                onPress: () => router.push('Correct', { runId: run.id }),
              },
            ]}
          />
        </ScoreCard>
        {piste?.words && (
          <RemarkCard>
            <Remark testID="standing" {...piste.words} />
          </RemarkCard>
        )}
        <SubscoresCard run={run} descent={descent} />
        {whole && (
          <>
            <View onLayout={({ nativeEvent }) => onTrackAt(nativeEvent.layout.y)}>
              <LineCard key={descent.startT} detail={detail} onPick={onPick} />
            </View>
            {best && worst && best.quality !== worst.quality && (
              <Card style={{ padding: 0, gap: 0, overflow: 'hidden' }}>
                {noted(best, t('turn.best'))}
                {noted(worst, t('turn.worst'))}
              </Card>
            )}
            <SidesCard sides={sidesOf(turns)} />
            {piste && <PisteCard piste={piste} />}
          </>
        )}
      </Inset>
      {whole && turns.length > 0 && <SectionTitle title={t('run.turnCount')} />}
    </>
  );
}
