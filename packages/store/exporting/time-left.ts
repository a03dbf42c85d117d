/** Long enough to smooth over cuts, and short enough to follow a change of stage. */
const PACE_WINDOW_MS = 10_000;
const SETTLING_MS = 1000;
const PAUSE_MS = 30_000;

/** Fed each progress report, it gives the time left at the recent pace. */
export function createTimeLeft(): (fraction: number, nowMs: number) => number | undefined {
  const reports: { fraction: number; atMs: number }[] = [];
  return (fraction, nowMs) => {
    const last = reports.at(-1);
    // The work has started over, or was frozen with the app.
    if (last && (fraction < last.fraction || nowMs - last.atMs > PAUSE_MS)) reports.length = 0;
    reports.push({ fraction, atMs: nowMs });
    while (reports.length > 2 && nowMs - reports[1].atMs >= PACE_WINDOW_MS) reports.shift();
    const [spanMs, done] = [nowMs - reports[0].atMs, fraction - reports[0].fraction];
    return spanMs >= SETTLING_MS && done > 0 ? ((1 - fraction) * spanMs) / done : undefined;
  };
}
