import { createApi } from '@reduxjs/toolkit/query/react';

import { sendRequest } from './baseQuery';

/** `generated/endpoints.js` injects every endpoint of server/openapi.json into this object. */
export const baseApi = createApi({
  baseQuery: sendRequest,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
