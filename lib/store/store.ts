import { configureStore, createListenerMiddleware } from "@reduxjs/toolkit";

import { baseApi } from "@/lib/store/api/base-api";
import { startBookmarkListeners } from "@/lib/store/cache/bookmark-listeners";
import { startCacheListeners } from "@/lib/store/cache/cache-listeners";
import { startMessageSender } from "@/lib/store/chat/message-sender";
import { startSocketListeners } from "@/lib/store/chat/socket-listeners";
import { downloadsApi } from "@/lib/store/media/downloads-api";
import { startOutboxSender } from "@/lib/store/outbox/outbox-sender";
import { rootReducer } from "@/lib/store/root-reducer";
import { startAccountListeners } from "@/lib/store/session/account-listeners";
import { startPersistence } from "@/lib/store/storage/persistence";
import type { AppDispatch, AppServices, RootState } from "@/lib/store/types";

export function createStore(services: AppServices) {
  const { middleware, startListening } = createListenerMiddleware<
    RootState,
    AppDispatch,
    AppServices
  >({ extra: services });
  startPersistence(startListening);
  startAccountListeners(startListening);
  startCacheListeners(startListening);
  startBookmarkListeners(startListening);
  startOutboxSender(startListening);
  startSocketListeners(startListening);
  startMessageSender(startListening);

  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk every cached list on each keystroke of a draft.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(middleware)
        .concat(baseApi.middleware, downloadsApi.middleware),
  });
}

export type AppStore = ReturnType<typeof createStore>;
