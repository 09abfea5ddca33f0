import { Card } from "@/components/ui/card";
import { CardHeading } from "@/components/ui/card-heading";
import { BackHeader } from "@/components/ui/header";
import { IconTile } from "@/components/ui/icon-tile";
import { Screen } from "@/components/ui/screen";
import { ScrollBody } from "@/components/ui/scroll-body";
import type { IconStyle } from "@/constants/icons";

const TOPICS: (IconStyle & { title: string; text: string })[] = [
  {
    icon: "ribbon",
    color: "success",
    title: "Experts are real people",
    text: "The Samjho team approves every expert before they can see a doubt. No answer comes from a bot.",
  },
  {
    icon: "eye-off",
    color: "accent",
    title: "Your email stays private",
    text: "Others see your display name, and experts see your class and board. We remove the location from every photo.",
  },
  {
    icon: "chatbubbles",
    color: "sky",
    title: "Keep it on Samjho",
    text: "Be kind and stick to schoolwork. Never share your number, address, school or photos of yourself. We hide phone numbers and emails in chat.",
  },
  {
    icon: "flag",
    color: "warning",
    title: "Report and block",
    text: "Tap a message, or open the menu on a doubt, chat or homework. The Samjho team reads what you report, and the other person isn’t told.",
  },
  {
    icon: "call",
    color: "error",
    title: "If you feel unsafe",
    text: "Tell a parent or teacher straight away. In India, the Child Helpline is 1098. It’s free, day and night.",
  },
  {
    icon: "trash",
    color: "pink",
    title: "Leaving Samjho",
    text: "Deleting your account erases your name and email at once, and your files within 30 days. Text that you sent to someone stays with them, without your name.",
  },
];

export function SafetyScreen() {
  return (
    <Screen header={<BackHeader title="Safety and privacy" />}>
      <ScrollBody>
        {TOPICS.map(({ title, text, ...iconStyle }) => (
          <Card key={title}>
            <CardHeading title={title} caption={text} leading={<IconTile {...iconStyle} />} />
          </Card>
        ))}
      </ScrollBody>
    </Screen>
  );
}
