import { AppState } from 'react-native';

/** An iPhone's app is also seen while it is `inactive`, under a prompt or in the app switcher. */
export function isVisible(): boolean {
  return AppState.currentState !== 'background';
}

export function onVisibility(listener: (visible: boolean) => void): void {
  AppState.addEventListener('change', state => listener(state !== 'background'));
}
