import { getChangeMarks } from '../practice';

/** The `TargetText` marks of a saved item: the mistake in `front` and its correction in `back`. */
export function getItemMarks({ kind, front, back }) {
  if (kind !== 'correction') return { frontMarks: [], backMarks: [] };
  return {
    frontMarks: getChangeMarks(back, front).map((mark) => ({ ...mark, kind: 'confirmed' })),
    backMarks: getChangeMarks(front, back),
  };
}
