const WINDOW_MS = 5000;
const MIN_SPAN_MS = 500;

/** Returns a function that takes the running total and gives the bytes per second over the last WINDOW_MS. */
export function createSpeedMeter(): (doneBytes: number, timestamp: number) => number | null {
  const samples: { doneBytes: number; timestamp: number }[] = [];
  return (doneBytes, timestamp) => {
    samples.push({ doneBytes, timestamp });
    while (samples.length > 2 && timestamp - samples[0].timestamp > WINDOW_MS) samples.shift();
    const spanMs = timestamp - samples[0].timestamp;
    const spanBytes = doneBytes - samples[0].doneBytes;
    return spanMs >= MIN_SPAN_MS && spanBytes > 0 ? (1000 * spanBytes) / spanMs : null;
  };
}
