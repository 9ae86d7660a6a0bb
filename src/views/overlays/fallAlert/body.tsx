import { useTranslation } from 'react-i18next';

import { COUNTDOWN_S, type AlertState } from '~/lib/alert/state';
import { LANGUAGES } from '~/model/settings';
import { useSettingsStore } from '~/store/settings';
import { SECOND_MS } from '~/util/time';

import { AlertText } from './text';
import { Whereabouts } from './whereabouts';

/** What stands between the two buttons at each stage. */
export function AlertBody({ alert }: { alert: AlertState }) {
  const { t } = useTranslation();
  const number = useSettingsStore(state => state.emergencyNumber);
  const language = useSettingsStore(state => state.language);

  if (alert.stage === 'countdown') {
    return (
      <>
        <AlertText role="timer" size="hero" weight="heavy" tabular>
          {Math.max(0, COUNTDOWN_S - Math.floor((alert.now - alert.raisedAt) / SECOND_MS))}
        </AlertText>
        <AlertText size="title">{t('alert.countdown')}</AlertText>
      </>
    );
  }

  const ownFirst = [language, ...LANGUAGES.filter(other => other !== language)];
  return (
    <>
      {alert.stage === 'called' && (
        // The app never learns whether the dialler opened or a call was made, so the number always shows.
        <>
          <AlertText>{t(alert.fall ? 'alert.dial' : 'alert.testDial')}</AlertText>
          <AlertText
            size={number.length > 10 ? 'figure' : 'display'}
            maxScale={1}
            weight="heavy"
            selectable
          >
            {number}
          </AlertText>
        </>
      )}
      {alert.stage === 'recovered' && <AlertText>{t('alert.recovered')}</AlertText>}
      <Whereabouts alert={alert} />
      {alert.stage === 'unanswered' &&
        ownFirst.map(lng => (
          <AlertText
            key={lng}
            size={lng === language ? 'body' : 'small'}
            weight={lng === language ? 'bold' : 'regular'}
            accessibilityLanguage={lng}
          >
            {t('alert.passerBy', { lng, number }).replace('. ', '.\n')}
          </AlertText>
        ))}
    </>
  );
}
