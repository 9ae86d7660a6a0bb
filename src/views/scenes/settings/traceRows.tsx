import { useTranslation } from 'react-i18next';

import { useChoice } from '~/hooks/useChoice';
import { useFormat } from '~/hooks/useFormat';
import { traceFile } from '~/lib/device/traceFile';
import { removeTrace } from '~/services';
import { useDiagnosisStore } from '~/store/diagnosis';
import { showNotice } from '~/store/notice';
import { changeSettings, useSettingsStore } from '~/store/settings';
import { CheckItem } from '~/views/components/list/check';
import { ListItem } from '~/views/components/list/item';

const MB = 1e6;

export function TraceRows() {
  const { t } = useTranslation();
  const format = useFormat();
  const choose = useChoice();
  const keep = useSettingsStore(state => state.keepNextTrace);
  const trace = useDiagnosisStore(state => state.trace);

  const share = () =>
    traceFile
      .share()
      .catch(error =>
        showNotice({ tone: 'error', text: t('files.failed.export'), detail: String(error) }),
      );
  const offer = (title: string) =>
    choose({ title, message: t('trace.private') }, [
      { label: t('trace.share'), onPress: share },
      { label: t('delete.action'), destructive: true, onPress: removeTrace },
    ]);

  return (
    <>
      <CheckItem
        lead="pulse-outline"
        title={t('trace.keep')}
        detail={t(trace === 'writing' ? 'trace.writing' : 'trace.keepHint')}
        checked={keep}
        onPress={() => changeSettings({ keepNextTrace: !keep })}
      />
      {trace && trace !== 'writing' && (
        <ListItem
          lead="document-outline"
          title={t('trace.kept')}
          detail={trace.name}
          value={t('trace.size', { mb: format.number(Math.max(0.1, trace.bytes / MB), 1) })}
          onPress={() => offer(trace.name)}
        />
      )}
    </>
  );
}
