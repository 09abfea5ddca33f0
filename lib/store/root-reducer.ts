import { combineSlices } from "@reduxjs/toolkit";

import { api } from "@/lib/store/api/api";
import { cacheIndexSlice } from "@/lib/store/cache/cache-index-slice";
import { chatSlice } from "@/lib/store/chat/chat-slice";
import { deviceSlice } from "@/lib/store/device/device-slice";
import { draftsSlice } from "@/lib/store/drafts-slice";
import { downloadsApi } from "@/lib/store/media/downloads-api";
import { uploadsSlice } from "@/lib/store/media/uploads-slice";
import { outboxSlice } from "@/lib/store/outbox/outbox-slice";
import { sessionSlice } from "@/lib/store/session/session-slice";
import { toastSlice } from "@/lib/store/toast-slice";

export const rootReducer = combineSlices(
  api,
  downloadsApi,
  sessionSlice,
  deviceSlice,
  outboxSlice,
  draftsSlice,
  uploadsSlice,
  chatSlice,
  cacheIndexSlice,
  toastSlice,
);
