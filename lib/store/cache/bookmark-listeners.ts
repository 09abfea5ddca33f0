import { listDoubtMedia } from "@/lib/domain/doubt-media";
import { api } from "@/lib/store/api/api";
import { downloadsApi } from "@/lib/store/media/downloads-api";
import type { StartListening } from "@/lib/store/types";

/** Fetches bookmarked doubts and their files ahead of time, so that Saved reads offline. */
export function startBookmarkListeners(startListening: StartListening): void {
  startListening({
    matcher: api.endpoints.listDoubtPages.matchFulfilled,
    effect: async ({ payload }, listener) => {
      const pinnedKeys = Object.values(listener.getState().cacheIndex)
        .filter((entry) => entry.isPinned)
        .map((entry) => entry.key);
      const missingDoubts = payload.pages
        .flatMap((page) => page.items)
        .filter((doubt) => doubt.isBookmarked && !pinnedKeys.some((key) => key.includes(doubt.id)));
      for (const doubt of missingDoubts) {
        const { isError } = await listener.dispatch(
          api.endpoints.getDoubt.initiate({ doubtId: doubt.id }, { subscribe: false }),
        );
        if (isError) return;
      }
    },
  });

  startListening({
    matcher: api.endpoints.getDoubt.matchFulfilled,
    effect: ({ payload: doubt }, { dispatch }) => {
      if (!doubt.isBookmarked) return;
      for (const media of listDoubtMedia(doubt)) {
        void dispatch(downloadsApi.util.prefetch("getMediaUri", media, { force: true }));
      }
    },
  });
}
