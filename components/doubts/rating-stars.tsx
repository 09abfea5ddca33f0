import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { LIMITS } from "@/lib/domain/limits";

export function RatingStars({ rating, size = 16 }: { rating: number; size?: number }) {
  return (
    <View
      accessible
      role="img"
      aria-label={`Rated ${rating} out of ${LIMITS.rating}`}
      className="flex-row gap-0.5"
    >
      {Array.from({ length: LIMITS.rating }, (_, index) => (
        <Icon
          key={index}
          name={index < rating ? "star" : "star-outline"}
          size={size}
          color="star"
        />
      ))}
    </View>
  );
}
