import { signedOut } from '../store';
import { toApiError } from './errors';

// A native download yields no response body, so the status stands in for the error code.
const CODES_BY_STATUS = { 404: 'not_found', 429: 'rate_limited' };

/** Downloads the API's `path` to the device. Resolves to `{uri}` or to `{error}`, an `ApiError`. */
export const downloadFile = (path, fileName) => async (dispatch, getState, services) => {
  const { token } = getState().session;
  const headers = { Authorization: `Bearer ${token}` };
  const { uri, status } = await services.downloads
    .downloadFile({ url: services.apiUrl + path, headers, fileName })
    .catch(() => ({}));

  if (token !== getState().session.token) {
    await services.downloads.deleteAll();
    return { error: { kind: 'unauthorized' } };
  }
  if (uri) return { uri };
  const response = status && { status, data: { code: CODES_BY_STATUS[status] } };
  const error = toApiError({ response });
  if (error.kind === 'unauthorized') dispatch(signedOut({ isTokenInvalid: true }));
  return { error };
};
