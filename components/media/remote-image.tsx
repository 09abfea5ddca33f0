import { View, Pressable } from "react-native";

import { FillImage } from "@/components/media/image";
import { Button } from "@/components/ui/button";
import { IconCaption } from "@/components/ui/icon-caption";
import { Spinner } from "@/components/ui/spinner";
import { downloadsApi } from "@/lib/store/media/downloads-api";

interface RemoteImageProps {
  mediaId: string;
  isAvailable?: boolean;
  label?: string;
  onPress?: () => void;
  onLongPress?: () => void;
}

/** Fills its parent with a server image, or with its loading, failed or removed state. */
export function RemoteImage({
  mediaId,
  isAvailable = true,
  label,
  onPress,
  onLongPress,
}: RemoteImageProps) {
  const {
    currentData: uri,
    isError,
    refetch,
  } = downloadsApi.useGetMediaUriQuery({ mediaId, variant: "image" }, { skip: !isAvailable });
  if (uri && onPress) {
    return (
      <Pressable
        role="button"
        aria-label={label}
        onPress={onPress}
        onLongPress={onLongPress}
        className="absolute inset-0 active:opacity-80"
      >
        <FillImage uri={uri} />
      </Pressable>
    );
  }
  if (uri) return <FillImage uri={uri} />;
  return (
    <View className="absolute inset-0 items-center justify-center bg-surface">
      {!isAvailable && <IconCaption icon="eye-off-outline" text="This photo was removed" />}
      {isAvailable &&
        (isError ? (
          <Button
            label="Load photo"
            icon="refresh"
            variant="soft"
            size="small"
            onPress={() => void refetch()}
          />
        ) : (
          <Spinner />
        ))}
    </View>
  );
}
