/** The browser's sensors are simulated, so there is nothing to ask for. */
export async function requestPermission(): Promise<boolean> {
  return true;
}

export function openSystemSettings(): void {}
