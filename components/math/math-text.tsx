import { View } from "react-native";

import { Formula } from "@/components/math/formula";
import { Text } from "@/components/ui/text";
import { splitMathText } from "@/lib/domain/math-text";

/** Text in which each `$$…$$` formula is typeset on its own line. */
export function MathText({ text }: { text: string }) {
  return (
    <View className="gap-2">
      {splitMathText(text).map(({ type, content }, index) =>
        type === "formula" ? (
          <Formula key={index} tex={content} />
        ) : (
          <Text key={index} selectable>
            {content}
          </Text>
        ),
      )}
    </View>
  );
}
