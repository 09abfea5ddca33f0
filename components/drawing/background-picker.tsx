import { Pressable, View } from "react-native";

import { Thumbnail } from "@/components/media/image";
import { Chip, ChipRow } from "@/components/ui/chip";
import { mergeClasses } from "@/components/ui/class-names";
import { Text } from "@/components/ui/text";
import type { ImageResponse } from "@/lib/generated/types.gen";

interface BackgroundPickerProps {
  photos: ImageResponse[];
  /** Undefined stands for the white page. */
  photoId: string | undefined;
  onChange: (photoId: string | undefined) => void;
}

export function BackgroundPicker({ photos, photoId, onChange }: BackgroundPickerProps) {
  return (
    <View className="px-gutter pt-2.5">
      <ChipRow>
        <Text variant="caption">Draw on</Text>
        <Chip
          label="White page"
          isSelected={photoId === undefined}
          onPress={() => onChange(undefined)}
        />
        {photos.map(({ id }, index) => (
          <Pressable
            key={id}
            role="radio"
            aria-label={`Photo ${index + 1}`}
            aria-checked={id === photoId}
            onPress={() => onChange(id)}
            className={mergeClasses(
              "rounded-tile border-2 active:opacity-70",
              id === photoId ? "border-accent" : "border-surface",
            )}
          >
            <Thumbnail mediaId={id} />
          </Pressable>
        ))}
      </ChipRow>
    </View>
  );
}
