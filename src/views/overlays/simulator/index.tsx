/** Phones have real sensors; the panel is in this file's web twin. */
export function SimulatorPanel() {
  return null;
}
