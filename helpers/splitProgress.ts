type OnProgress = (share: number) => void;

/** For a job in two steps, each of which counts from 0 to 1. The first makes up this share of the whole. */
export function splitProgress(onProgress: OnProgress | undefined, first: number): [OnProgress, OnProgress] {
  return [(share) => onProgress?.(share * first), (share) => onProgress?.(first + share * (1 - first))];
}
