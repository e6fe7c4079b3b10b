import { minBy, sum } from "es-toolkit";

const MIN_BAR_RATIO = 0.04;

/** A stretch of a ring, measured along it from its start. */
export interface RingSegment {
  offset: number;
  length: number;
}

/** Returns each bar's share of the full width. A small non-zero count stays visible. */
export function calculateBarRatios(counts: readonly number[]): number[] {
  const maxCount = Math.max(...counts);
  return counts.map((count) => (count === 0 ? 0 : Math.max(count / maxCount, MIN_BAR_RATIO)));
}

/**
 * Divides a ring among `counts`, with `gap` after each segment unless there is only one. Every
 * non-zero count is at least `gap` long, and the rest of the ring is shared in proportion.
 */
export function calculateRingSegments(
  counts: readonly number[],
  circumference: number,
  gap: number,
): RingSegment[] {
  const totalCount = sum(counts);
  const segmentCount = counts.filter((count) => count > 0).length;
  const gapLength = segmentCount > 1 ? gap : 0;
  const proportionalLength = circumference - 2 * gapLength * segmentCount;

  let offset = gapLength / 2;
  return counts.map((count) => {
    if (count === 0) return { offset, length: 0 };
    const segment = { offset, length: gapLength + (proportionalLength * count) / totalCount };
    offset += segment.length + gapLength;
    return segment;
  });
}

/** Returns the index of the segment in the direction (`x`, `y`) from the centre, or -1 if all are empty. */
export function findSegmentIndex(
  segments: readonly RingSegment[],
  circumference: number,
  x: number,
  y: number,
): number {
  // The ring runs clockwise from its top, and `y` grows downwards.
  const turnFraction = (Math.atan2(x, -y) / (2 * Math.PI) + 1) % 1;
  const position = turnFraction * circumference;
  const getDistance = ({ offset, length }: RingSegment): number =>
    Math.max(offset - position, position - offset - length);
  const nearestSegment = minBy(
    segments.filter(({ length }) => length > 0),
    getDistance,
  );
  return nearestSegment ? segments.indexOf(nearestSegment) : -1;
}
