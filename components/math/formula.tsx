import { useEffect, useState } from "react";
import { ScrollView, View } from "react-native";
import { SvgXml } from "react-native-svg";

import { Text } from "@/components/ui/text";
import { useTheme } from "@/hooks/use-theme";
import type { TypesetFormula } from "@/lib/domain/typesetter";

const POINTS_PER_EX = 8.5;

/** Shows `tex` as typed until it is typeset, and for good if it is invalid or too large. */
export function Formula({ tex }: { tex: string }) {
  const { colors } = useTheme();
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
          width={formula.widthEx * POINTS_PER_EX}
          height={formula.heightEx * POINTS_PER_EX}
        />
      </View>
    </ScrollView>
  );
}
