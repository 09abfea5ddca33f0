import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Card } from "@/components/ui/card";
import { CardHeading } from "@/components/ui/card-heading";
import { getShortName } from "@/lib/domain/text";

interface SolutionCardProps extends PropsWithChildren {
  expertName: string;
  caption: string;
  badge?: ReactNode;
}

export function SolutionCard({ expertName, caption, badge, children }: SolutionCardProps) {
  return (
    <Card className="gap-3 bg-background">
      <CardHeading
        title={`${getShortName(expertName)}’s solution`}
        caption={caption}
        leading={<Avatar name={expertName} />}
        trailing={badge}
      />
      <View className="h-px bg-border" />
      {children}
    </Card>
  );
}
