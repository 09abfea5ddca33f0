import { Pressable, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/use-action";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import type { LocalMedia } from "@/lib/domain/local-media";
import { uploadFile } from "@/lib/store/media/upload-thunks";

/** Covers an attachment with its upload's progress, or with a retry if the upload failed. */
export function UploadOverlay({ file }: { file: LocalMedia }) {
  const dispatch = useAppDispatch();
  const transfer = useAppSelector((state) => state.uploads.transfers[file.clientId]);
  const retry = useAction(() => dispatch(uploadFile(file)));
  if (!transfer) return null;
  if (transfer.status === "uploading") {
    return (
      <View
        accessible
        role="progressbar"
        aria-label="Uploading"
        className="absolute inset-0 justify-center bg-black/50 px-3"
      >
        <ProgressBar fraction={transfer.fraction} />
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label="Retry upload"
      onPress={() => retry.run()}
      className="absolute inset-0 items-center justify-center bg-black/70 active:opacity-80"
    >
      <Icon name="refresh" color="white" />
      <Text variant="badge" color="white">
        Retry
      </Text>
    </Pressable>
  );
}
