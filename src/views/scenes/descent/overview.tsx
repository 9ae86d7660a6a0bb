import { greatest, least } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '~/hooks/useFormat';
import { useRouter } from '~/hooks/useRouter';
import { usePupilName } from '~/hooks/useSession';
import { type FullDescent, refOf } from '~/lib/days/descents';
import { dayOf, sidesOf } from '~/lib/days/totals';
import { secondsOf, type Turn } from '~/model/run';
import { ButtonRow } from '~/views/components/button/row';
import { Card } from '~/views/components/card';
import { Stat } from '~/views/components/card/stat';
import { Remark } from '~/views/components/coach/remark';
import { SidesCard } from '~/views/components/descent/sides';
import { TurnRow } from '~/views/components/descent/turnRow';
import { SectionTitle } from '~/views/components/list/sectionTitle';
import { Inset } from '~/views/components/page/inset';
import { SkiingStats } from '~/views/components/run/stats';
import { ScoreCard } from '~/views/components/score';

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
  const format = useFormat();
  const router = useRouter();
  const { run, descent, number, turns } = detail;
  const ref = refOf(detail);
  const piste = usePiste(detail, whole);
  const pupil = usePupilName(run.sessionId);
  const numbered = t('descent.numbered', { number });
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
          title={piste?.name || numbered}
          when={`${format.day(dayOf(run))}\n${format.clock(descent.startT, run.utcOffsetMin)}`}
        >
          {pupil !== null && <Remark testID="whose" icon="person" lead={pupil} />}
          {piste?.words && <Remark testID="standing" {...piste.words} />}
        </ScoreCard>
        <Card testID="stats">
          <SkiingStats run={run} figures={descent} />
          <Stat
            icon="time-outline"
            label={t('run.time')}
            value={format.duration(secondsOf(descent))}
          />
        </Card>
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
            <ButtonRow
              buttons={[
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
          </>
        )}
      </Inset>
      {whole && turns.length > 0 && <SectionTitle title={t('run.turnCount')} />}
    </>
  );
}
