import { renderHook } from '@testing-library/react-native';

import openApi from '../../../../server/openapi.json';
import { resources } from '../i18n/resources';
import { toApiError, useErrorMessage } from './errors';

test.each([
  [undefined, 'offline'],
  [{ status: 401 }, 'unauthorized'],
  [{ status: 429 }, 'refused'],
  [{ status: 502, data: '<html>' }, 'server'],
])('the response %j is an error of kind %s', (response, expectedKind) => {
  expect(toApiError({ response }).kind).toBe(expectedKind);
});

test('an unknown code is described by its kind', () => {
  const { result } = renderHook(useErrorMessage);

  expect(result.current({ kind: 'refused', code: 'added_later' })).toBe(
    resources.en.errors.kinds.refused,
  );
});

test('every error code of the server has a translation', () => {
  const serverCodes = openApi.components.schemas.ErrorCode.enum;

  expect(Object.keys(resources.en.errors.codes)).toEqual(expect.arrayContaining(serverCodes));
});
