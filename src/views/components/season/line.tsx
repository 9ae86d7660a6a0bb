import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useRouter } from '~/hooks/useRouter';
import { useRunText } from '~/hooks/useRunText';
import { useStored } from '~/hooks/useStored';
import { useToday } from '~/hooks/useToday';
import { seasonSpan } from '~/lib/days/seasons';
import type { Archive } from '~/lib/storage/types';
import { dotted } from '~/lib/text/format';

import { Remark, RemarkCard } from '../coach/remark';

/** The newest that has begun, so that a run with a wrong date does not hide it. */
async function readLatest(archive: Archive, today: number) {
  const seasons = await archive.seasons();
  const latest = seasons.find(season => seasonSpan(season).firstDay <= today) ?? seasons.at(-1);
  return latest ? archive.season(latest) : null;
}

/** The latest season in a line. It opens that season, and from there the older ones. */
export function SeasonLine({ carded }: { carded?: boolean }) {
  const { t } = useTranslation();
  const text = useRunText();
  const router = useRouter();
  const today = useToday();
  const { data: season } = useStored(useCallback(archive => readLatest(archive, today), [today]));
  if (!season) return null;

  const { hemisphere, year, days } = season;
  const line = (
    <Remark
      testID="season-line"
      icon="snow"
      lead={text.season(season)}
      detail={dotted([t('season.days', { count: days.length }), text.sums(season)])}
      onPress={() => router.push('Season', { hemisphere, year })}
    />
  );
  return carded ? <RemarkCard>{line}</RemarkCard> : line;
}
