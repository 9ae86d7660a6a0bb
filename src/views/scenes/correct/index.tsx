import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { changeStored } from '~/hooks/changeStored';
import type { SceneProps } from '~/hooks/useRouter';
import { useRunText } from '~/hooks/useRunText';
import { useStored } from '~/hooks/useStored';
import { isScoredWhole } from '~/lib/text/caveat';
import { secondsOf, type Segment, Correction } from '~/model/run';
import { Banner } from '~/views/components/banner';
import { Button } from '~/views/components/button';
import { Rows } from '~/views/components/list/rows';
import { SectionTitle } from '~/views/components/list/sectionTitle';
import { Footer } from '~/views/components/page';
import { Inset } from '~/views/components/page/inset';
import { Pending } from '~/views/components/page/pending';
import { Column } from '~/views/components/stack';
import { AppText } from '~/views/components/text';

import { SegmentRow } from './segmentRow';
import { TrimCard } from './trimCard';

/** A shorter halt is the wait between two other segments, and half of all rows would be those. */
const LEAST_HALT_S = 30;
const isListed = (segment: Segment) =>
  segment.kind !== 'stop' || secondsOf(segment) >= LEAST_HALT_S;

export function CorrectScene({ route: { params } }: SceneProps<'Correct'>) {
  const { t } = useTranslation();
  const text = useRunText();
  const { runId } = params;
  const { data, failed } = useStored(useCallback(archive => archive.overview(runId), [runId]));
  const [busy, setBusy] = useState(false);
  if (!data) return <Pending failed={failed} />;

  const { run, segments, corrections } = data;
  // A whole day takes a second to measure again, and a press meanwhile would be about the old one.
  const change = (work: Parameters<typeof changeStored>[0]) => {
    if (busy) return;
    setBusy(true);
    void changeStored(work).finally(() => setBusy(false));
  };
  const correct = (correction: Correction) => change(archive => archive.correct(runId, correction));

  return (
    <Column grow>
      <Rows
        data={segments.filter(isListed)}
        renderItem={({ item }) => <SegmentRow run={run} segment={item} onCorrect={correct} />}
        ListHeaderComponent={
          <>
            <Inset>
              <AppText color="muted">{t('correct.how')}</AppText>
              {isScoredWhole(run) && <Banner text={t('correct.losesScore')} />}
              <TrimCard overview={data} onCorrect={correct} />
            </Inset>
            <SectionTitle title={t('correct.segments')} />
          </>
        }
      />
      <Footer>
        <AppText testID="sums" aria-live="polite" weight="bold" maxScale={1.2} centered>
          {busy ? t('correct.working') : text.sums(run)}
        </AppText>
        {corrections > 0 && (
          <Button
            kind="outline"
            icon="arrow-undo-outline"
            label={t('correct.undo', { count: corrections })}
            onPress={() => change(archive => archive.undoCorrection(runId))}
          />
        )}
      </Footer>
    </Column>
  );
}
