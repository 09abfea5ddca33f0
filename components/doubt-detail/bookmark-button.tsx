import { IconButton } from "@/components/ui/icon-button";
import { useAction } from "@/hooks/use-action";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useSuccessToast } from "@/hooks/use-success-toast";
import type { DoubtResponse } from "@/lib/generated/types.gen";
import { api } from "@/lib/store/api/api";

export function BookmarkButton({ doubt }: { doubt: DoubtResponse }) {
  const { isBookmarked } = doubt;
  const user = useCurrentUser();
  const showSuccess = useSuccessToast();
  const [addBookmark] = api.useAddBookmarkMutation();
  const [removeBookmark] = api.useRemoveBookmarkMutation();
  const toggle = useAction(async () => {
    await (isBookmarked ? removeBookmark : addBookmark)({ doubtId: doubt.id }).unwrap();
    showSuccess(isBookmarked ? "Removed from Saved." : "Added to Saved.");
  });

  if (user.role !== "student" || !doubt.solution) return null;
  return (
    <IconButton
      icon={isBookmarked ? "bookmark" : "bookmark-outline"}
      label={isBookmarked ? "Remove from Saved" : "Add to Saved"}
      variant={isBookmarked ? "selected" : "bordered"}
      onPress={toggle.run}
    />
  );
}
