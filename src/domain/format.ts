// Uses the phone's locale and is created once, because construction is slow on Hermes.
const integerFormat = new Intl.NumberFormat(undefined, { maximumFractionDigits: 0 });
export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

/** Returns "1 port" or "2 ports". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${formatInteger(count)} ${noun}${count === 1 ? "" : "s"}`;
}

/** Returns "A", "A and B" or "A, B and C". */
export function formatList(items: readonly string[]): string {
  if (items.length <= 1) return items.join("");
  return `${items.slice(0, -1).join(", ")} and ${items.at(-1)}`;
}

/** Returns "2 cables and 1 device" without the counts that are zero, or "" when all are. */
export function formatCounts(countsByNoun: Record<string, number>): string {
  const entries = Object.entries(countsByNoun).filter(([, count]) => count > 0);
  return formatList(entries.map(([noun, count]) => formatCount(count, noun)));
}

/** Formats a UTC `timestamp` in the phone's time zone. */
export function formatDateTime(timestamp: string): string {
  // A formatter keeps the time zone in which it was constructed, so this one is not reused.
  return new Intl.DateTimeFormat(undefined, {
    day: "numeric",
    month: "short",
    year: "numeric",
    hour: "numeric",
    minute: "2-digit",
  }).format(new Date(timestamp));
}
