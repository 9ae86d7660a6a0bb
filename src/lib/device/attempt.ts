/** Whether a platform call went through, for those that may throw or reject and must not stop us. */
export async function attempt(call: () => unknown): Promise<boolean> {
  try {
    await call();
    return true;
  } catch {
    return false;
  }
}
