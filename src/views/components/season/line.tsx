import { useTranslation } from 'react-i18next';

import { useRouter } from '~/hooks/useRouter';
import { useRunText } from '~/hooks/useRunText';
import { useSeason } from '~/hooks/useSeason';
import { dotted } from '~/lib/text/format';

import { Remark, RemarkCard } from '../coach/remark';

/** The latest season in a line. It opens that season, and from there the older ones. */
export function SeasonLine({ carded }: { carded?: boolean }) {
  const { t } = useTranslation();
  const text = useRunText();
  const router = useRouter();
  const season = useSeason().data?.season;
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
