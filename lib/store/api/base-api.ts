import { type BaseQueryFn, createApi } from "@reduxjs/toolkit/query/react";

import { type Failure, UNEXPECTED_FAILURE } from "@/lib/domain/failure";
import { type ApiRequest, type ApiResult, sendRequest } from "@/lib/store/api/send-request";

const baseQuery: BaseQueryFn<ApiRequest, unknown, Failure> = (request, { dispatch }) =>
  dispatch<Promise<ApiResult>>(sendRequest(request));

export const baseApi = createApi({
  baseQuery,
  refetchOnMountOrArgChange: true,
  catchSchemaFailure: () => UNEXPECTED_FAILURE,
  endpoints: () => ({}),
});
