import { TimeLeftPill } from "@/components/doubts/time-left-pill";
import { Avatar } from "@/components/ui/avatar";
import { Card } from "@/components/ui/card";
import { CardHeading } from "@/components/ui/card-heading";
import { Section } from "@/components/ui/section";
import { useCurrentUser } from "@/hooks/use-current-user";
import { formatClassAndBoard } from "@/lib/domain/doubt-labels";
import type { DoubtResponse } from "@/lib/generated/types.gen";

/** Shows an expert the student, and a student the expert who is working on the doubt. */
export function PartnerCard({ doubt }: { doubt: DoubtResponse }) {
  const { studentName, expertName, claimExpiresAt } = doubt;
  if (useCurrentUser().role === "expert") {
    return (
      <Section title="Asked by">
        <Card>
          <CardHeading
            title={studentName}
            caption={formatClassAndBoard(doubt)}
            leading={<Avatar name={studentName} />}
            trailing={claimExpiresAt !== null && <TimeLeftPill expiresAt={claimExpiresAt} />}
          />
        </Card>
      </Section>
    );
  }
  if (doubt.status !== "assigned" || expertName === null) return null;
  return (
    <Section title="Your expert">
      <Card>
        <CardHeading
          title={expertName}
          caption="Working on your doubt"
          leading={<Avatar name={expertName} />}
        />
      </Card>
    </Section>
  );
}
