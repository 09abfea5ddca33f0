import { Image as ExpoImage, type ImageContentFit } from "expo-image";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { useServices } from "@/hooks/use-services";
import type { LocalImage } from "@/lib/domain/local-media";
import { downloadsApi } from "@/lib/store/media/downloads-api";

interface FillImageProps {
  uri: string;
  fit?: ImageContentFit;
}

/** Fills its parent. Files are already on disk per account, so expo-image keeps no copy of its own. */
export function FillImage({ uri, fit = "contain" }: FillImageProps) {
  return (
    <ExpoImage
      accessibilityLabel=""
      source={uri}
      recyclingKey={uri}
      contentFit={fit}
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
    />
  );
}

export function AttachmentImage({ image, fit }: { image: LocalImage; fit?: ImageContentFit }) {
  const { fileStore } = useServices();
  return <FillImage uri={fileStore.getUri(image.path)} fit={fit} />;
}

export function Thumbnail({ mediaId }: { mediaId: string }) {
  const { currentData: uri } = downloadsApi.useGetMediaUriQuery({ mediaId, variant: "thumbnail" });
  return (
    <View className="h-control w-control items-center justify-center self-start overflow-hidden rounded-xl border border-border bg-background">
      <Icon name="image-outline" color="muted" />
      {uri !== undefined && <FillImage uri={uri} fit="cover" />}
    </View>
  );
}
