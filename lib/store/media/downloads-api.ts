import type { ThunkAction, UnknownAction } from "@reduxjs/toolkit";
import { type BaseQueryFn, createApi } from "@reduxjs/toolkit/query/react";

import type { ApiClients } from "@/lib/api/api-clients";
import { buildAuthHeaders } from "@/lib/api/http-client";
import type { DeviceServices } from "@/lib/device/device-services";
import type { MediaReference } from "@/lib/domain/doubt-media";
import { type Failure, NETWORK_FAILURE, SESSION_FAILURE } from "@/lib/domain/failure";
import type { ApiResult } from "@/lib/store/api/send-request";
import type { SessionState } from "@/lib/store/session/session-slice";

// iOS needs the extension to play audio. Image decoders go by the content.
const FILE_SUFFIXES = { image: ".jpg", thumbnail: ".thumbnail.jpg", audio: ".m4a" };

const baseQuery: BaseQueryFn<MediaReference, string, Failure> = (media, { dispatch }) =>
  dispatch<Promise<ApiResult<string>>>(downloadMedia(media));

/** Separate from `api`, where any running query would delay the invalidation of tags. */
export const downloadsApi = createApi({
  reducerPath: "downloads",
  baseQuery,
  tagTypes: ["failed"],
  endpoints: (build) => ({
    getMediaUri: build.query<string, MediaReference>({
      query: (media) => media,
      providesTags: (_uri, error) => (error ? ["failed"] : []),
    }),
  }),
});

export function getDownloadDirectory(userId: string): string {
  return `${userId}/downloads`;
}

/** Resolves to the URI of the user's local copy, and downloads it first if there is none. */
function downloadMedia({
  mediaId,
  variant,
}: MediaReference): ThunkAction<
  Promise<ApiResult<string>>,
  { session: SessionState },
  ApiClients & DeviceServices,
  UnknownAction
> {
  return async (_dispatch, getState, { fileStore, httpClient }) => {
    const { token, user } = getState().session;
    if (!user) return { error: SESSION_FAILURE };
    const path = `${getDownloadDirectory(user.id)}/${mediaId}${FILE_SUFFIXES[variant]}`;
    if (fileStore.getByteCount(path) === null) {
      const url = httpClient.getUri({
        url: `/media/${mediaId}${variant === "thumbnail" ? "/thumbnail" : ""}`,
      });
      try {
        await fileStore.downloadFile(url, path, buildAuthHeaders(token));
      } catch {
        return { error: NETWORK_FAILURE };
      }
    }
    if (getState().session.token !== token) {
      fileStore.deleteFile(path);
      return { error: SESSION_FAILURE };
    }
    return { data: fileStore.getUri(path) };
  };
}
