import { ImageList } from "@/components/media/image-list";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconCaption } from "@/components/ui/icon-caption";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useDisclosure } from "@/hooks/use-disclosure";
import { useNow } from "@/hooks/use-now";
import { getShortName, joinDetails } from "@/lib/domain/text";
import { formatDateTime } from "@/lib/domain/time-format";
import type { HomeworkResponse, SubmissionResponse } from "@/lib/generated/types.gen";

export function SubmissionList({ homework }: { homework: HomeworkResponse }) {
  const isStudent = useCurrentUser().role === "student";
  const [newest, ...earlier] = homework.submissions;
  if (!newest) return null;
  const studentPossessive = isStudent ? "Your" : `${getShortName(homework.studentName)}’s`;
  const expertPossessive = isStudent ? `${getShortName(homework.expertName)}’s` : "your";
  const title =
    newest.markedImages.length > 0
      ? `${studentPossessive} work, with ${expertPossessive} marks`
      : `${studentPossessive} work`;
  return (
    <>
      <SubmissionSection title={title} submission={newest} />
      {earlier.map((submission) => (
        <SubmissionSection key={submission.id} title="Earlier version" submission={submission} />
      ))}
    </>
  );
}

function SubmissionSection({
  title,
  submission,
}: {
  title: string;
  submission: SubmissionResponse;
}) {
  const now = useNow();
  const originals = useDisclosure();
  const { images, markedImages, text } = submission;
  const pages = images.map(
    (image) => markedImages.find((marked) => marked.sourceMediaId === image.id) ?? image,
  );
  return (
    <Section title={title}>
      <ImageList images={originals.isOpen ? images : pages} label="Page" />
      {markedImages.length > 0 && (
        <Button
          label={originals.isOpen ? "Show the marks" : "Show without marks"}
          variant="soft"
          size="small"
          onPress={originals.toggle}
        />
      )}
      {text !== "" && (
        <Card>
          <Text selectable>{text}</Text>
        </Card>
      )}
      <IconCaption
        icon="paper-plane-outline"
        text={joinDetails(
          `Handed in ${formatDateTime(submission.submittedAt, now)}`,
          submission.late ? "late" : "on time",
        )}
      />
    </Section>
  );
}
