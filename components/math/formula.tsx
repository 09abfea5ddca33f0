import { useEffect, useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { SvgXml } from "react-native-svg";

import { MAX_FONT_SCALE, Text } from "@/components/ui/text";
import { useTheme } from "@/hooks/use-theme";
import type { TypesetFormula } from "@/lib/domain/typesetter";

const POINTS_PER_EX = 8.5;

/** Shows `tex` as typed until it is typeset, and permanently if it is invalid or too large. */
export function Formula({ tex }: { tex: string }) {
  const { colors } = useTheme();
  const pointsPerEx = POINTS_PER_EX * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const [formula, setFormula] = useState<TypesetFormula | null>(null);

  useEffect(() => {
    // The typesetter is in the bundle, but evaluating it at startup would delay the first screen.
    void import("@/lib/domain/typesetter").then(({ typesetFormula }) =>
      setFormula(typesetFormula(tex)),
    );
  }, [tex]);

  if (!formula) return <Text selectable>{`$$${tex}$$`}</Text>;
  return (
    <ScrollView horizontal tabIndex={0} contentContainerClassName="grow justify-center py-1">
      <View accessible role="img" aria-label={`Formula: ${tex}`}>
        <SvgXml
          xml={formula.svg}
          color={colors.foreground}
          width={formula.widthEx * pointsPerEx}
          height={formula.heightEx * pointsPerEx}
        />
      </View>
    </ScrollView>
  );
}
