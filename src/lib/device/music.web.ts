/** A page cannot hear other programs, so the tempo that the skier set always applies. */
export async function isMusicPlaying(): Promise<boolean> {
  return true;
}
