import { useTranslation } from 'react-i18next';

/**
 * @typedef {object} ApiError
 * @property {'offline' | 'unauthorized' | 'refused' | 'server' | 'storage'} kind `offline` includes
 *   timeouts, and `storage` is a failed write on the device.
 * @property {number} [status]
 * @property {string} [code] The server's error code.
 */

function getErrorKind(status) {
  if (status === 401) return 'unauthorized';
  return status < 500 ? 'refused' : 'server';
}

/** @returns {ApiError} */
export function toApiError({ response }) {
  if (!response) return { kind: 'offline' };
  return {
    kind: getErrorKind(response.status),
    status: response.status,
    code: response.data?.code,
  };
}

/** Returns a function that describes an `ApiError` in the interface language. */
export function useErrorMessage() {
  const { t } = useTranslation('errors');
  return (error) => t([`codes.${error.code}`, `kinds.${error.kind}`, 'kinds.server']);
}
