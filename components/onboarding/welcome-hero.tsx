import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import logo from "@/assets/logo.png";
import notebook from "@/assets/welcome-notebook.png";
import { Gradient } from "@/components/ui/gradient";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";

export function WelcomeHero({ hasIllustration }: { hasIllustration: boolean }) {
  const insets = useSafeAreaInsets();
  return (
    <Gradient className="grow" style={{ paddingTop: insets.top }}>
      <View className="grow gap-4 px-6 pb-12 pt-6">
        <View className="flex-row items-center gap-2.5">
          <View className="h-9 w-9">
            <Image source={logo} accessibilityLabel="" style={StyleSheet.absoluteFill} />
          </View>
          <Text variant="title" color="white">
            Samjho
          </Text>
        </View>
        <Text role="heading" variant="display" color="white">
          {"Every doubt, solved\nby a real expert."}
        </Text>
        {hasIllustration && (
          <View aria-hidden className="grow justify-center">
            <View className="w-[90%] -rotate-3 rounded-card bg-white p-2">
              <View className="aspect-[25/16] overflow-hidden rounded-tile">
                <Image source={notebook} accessibilityLabel="" style={StyleSheet.absoluteFill} />
              </View>
            </View>
            <View className="-mt-4 flex-row items-center gap-2 self-end rounded-card rounded-br-md bg-white px-stack py-2.5">
              <Icon name="checkmark-circle" size={22} color="gradient-start" />
              <Text variant="label" color="black">
                Now it makes sense!
              </Text>
            </View>
          </View>
        )}
      </View>
    </Gradient>
  );
}
