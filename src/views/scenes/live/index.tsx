import { useTranslation } from 'react-i18next';

import { useDayTotals } from '~/hooks/useDayTotals';
import { useRecording } from '~/hooks/useRecording';
import { useToday } from '~/hooks/useToday';
import { useLiveStore } from '~/store/live';
import { HoldButton } from '~/views/components/button/holdButton';
import { isOpenDay } from '~/views/components/day/today';
import { Page } from '~/views/components/page';
import { Column, Line } from '~/views/components/stack';

import { CoachCard } from './coachCard';
import { FiguresCard } from './figuresCard';
import { LapCard } from './lapCard';
import { MuteButton } from './muteButton';
import { NextButton } from './nextButton';
import { NotRecording } from './notRecording';
import { NowBand } from './nowBand';
import { SensorBanners } from './sensorBanners';
import { SpeedCard } from './speedCard';
import { StatusLine } from './statusLine';
import { Waiting } from './waiting';
import { Whose } from './whose';

export function LiveScene() {
  const { t } = useTranslation();
  const { stop } = useRecording();
  const status = useLiveStore(state => state.status);
  const facility = useLiveStore(state => state.plan?.facility);
  const inLesson = useLiveStore(state => Boolean(state.plan?.sessionId));
  const stored = useDayTotals(useToday());
  // As on every other screen, descents are numbered through the day.
  const earlier = useLiveStore(state => (isOpenDay(state) ? (stored?.descentCount ?? 0) : 0));
  const recording = status === 'recording';
  const underWay = recording || status === 'waiting';

  const controls = (
    <>
      {recording && <CoachCard />}
      <Line>
        {recording && <MuteButton />}
        <HoldButton
          icon="stop"
          label={t(status === 'watching' ? 'live.switchOff' : 'live.stop')}
          onHeld={stop}
          style={{ flex: 1 }}
        />
      </Line>
    </>
  );

  return (
    <Page tight footer={status !== 'idle' && controls}>
      {status !== 'idle' && (
        <Line>
          <Column grow gap="xs">
            <StatusLine />
            {underWay && <Whose />}
          </Column>
          {recording && inLesson && <NextButton />}
        </Line>
      )}
      {underWay && <NowBand earlier={earlier} />}
      <SensorBanners />
      {recording ? (
        <>
          {facility ? <LapCard facility={facility} /> : <SpeedCard />}
          <FiguresCard earlier={earlier} />
        </>
      ) : status === 'waiting' ? (
        <Waiting />
      ) : (
        <NotRecording />
      )}
    </Page>
  );
}
