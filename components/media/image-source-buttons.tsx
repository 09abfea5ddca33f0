import { View } from "react-native";

import { Button } from "@/components/ui/button";
import type { ImageSource } from "@/hooks/use-image-picker";

/** Inline instead of in a sheet: iOS cannot present the picker while a modal is closing. */
export function ImageSourceButtons({ onSelect }: { onSelect: (source: ImageSource) => void }) {
  return (
    <View className="flex-row gap-2">
      <Button
        label="Camera"
        icon="camera-outline"
        variant="secondary"
        size="small"
        className="flex-1"
        onPress={() => onSelect("camera")}
      />
      <Button
        label="Gallery"
        icon="images-outline"
        variant="secondary"
        size="small"
        className="flex-1"
        onPress={() => onSelect("gallery")}
      />
    </View>
  );
}
