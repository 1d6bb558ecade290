function padTwoDigits(value: number): string {
  return String(value).padStart(2, "0");
}

export function splitDuration(durationS: number): {
  hours: number;
  minutes: number;
  seconds: number;
} {
  const totalSeconds = Math.max(0, Math.floor(durationS));
  return {
    hours: Math.floor(totalSeconds / 3600),
    minutes: Math.floor(totalSeconds / 60) % 60,
    seconds: totalSeconds % 60,
  };
}

/** Formats a duration as m:ss, or as h:mm:ss from one hour. */
export function formatDuration(durationS: number): string {
  const { hours, minutes, seconds } = splitDuration(durationS);
  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`
    : `${minutes}:${padTwoDigits(seconds)}`;
}
