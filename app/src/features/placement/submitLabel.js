/** Takes the result of `usePlacementRequest` for a writing or speaking item. */
export function getSubmitLabelKey({ pendingName, error }) {
  if (pendingName === 'answer') return 'placement:scoring';
  return error ? 'common:retry' : 'placement:submit';
}
