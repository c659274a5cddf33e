/**
 * Runs `poll` until the returned function is called. Each run is scheduled by the previous one, so
 * a JavaScript stall of any length yields a single run and a count of runs is a stall-proof timeout.
 */
export function startPolling(intervalMs: number, poll: () => Promise<void> | void): () => void {
  let isStopped = false;
  let timer = setTimeout(runPoll, intervalMs);

  async function runPoll(): Promise<void> {
    await poll();
    if (!isStopped) timer = setTimeout(runPoll, intervalMs);
  }

  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
}
