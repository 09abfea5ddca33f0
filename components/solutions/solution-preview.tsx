import { MathText } from "@/components/math/math-text";
import { AttachmentPreview } from "@/components/media/attachment-preview";
import { SolutionCard } from "@/components/solutions/solution-card";
import { ModalHeader } from "@/components/ui/header";
import { Modal } from "@/components/ui/modal";
import { Screen } from "@/components/ui/screen";
import { ScrollBody } from "@/components/ui/scroll-body";
import { useCurrentUser } from "@/hooks/use-current-user";
import type { BlockDraft } from "@/lib/domain/forms/solution-form";

export function SolutionPreview({
  blocks,
  onClose,
}: {
  blocks: BlockDraft[];
  onClose: () => void;
}) {
  const { displayName } = useCurrentUser();
  return (
    <Modal label="Preview" onClose={onClose}>
      <Screen
        header={
          <ModalHeader title="Preview" caption="What the student will see" onClose={onClose} />
        }
      >
        <ScrollBody>
          <SolutionCard expertName={displayName} caption="Not published yet">
            {blocks.map((block, index) =>
              block.type === "text" ? (
                <MathText key={index} text={block.text} />
              ) : (
                <AttachmentPreview key={index} image={block.image} />
              ),
            )}
          </SolutionCard>
        </ScrollBody>
      </Screen>
    </Modal>
  );
}
