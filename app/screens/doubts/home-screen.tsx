import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { StatusFilter } from "@/components/doubts/status-filter";
import { StudentDoubtCard } from "@/components/doubts/student-doubt-card";
import { TabHeader } from "@/components/notifications/tab-header";
import { OutboxSection } from "@/components/outbox/outbox-section";
import { Button } from "@/components/ui/button";
import { HeroCard } from "@/components/ui/hero-card";
import { PagedList } from "@/components/ui/paged-list";
import { Screen } from "@/components/ui/screen";
import { StatusMessage } from "@/components/ui/status-message";
import type { IconStyle } from "@/constants/icons";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useAppSelector } from "@/hooks/use-store";
import { DOUBT_STATUS_LABELS, formatClassAndBoard } from "@/lib/domain/doubt-labels";
import { getShortName } from "@/lib/domain/text";
import type { DoubtStatus } from "@/lib/generated/types.gen";
import { api } from "@/lib/store/api/api";
import { selectOutboxItems } from "@/lib/store/outbox/outbox-slice";

const INPUT_BADGES: IconStyle[] = [
  { icon: "camera", color: "sky" },
  { icon: "mic", color: "pink" },
  { icon: "text", color: "warning" },
];

export function HomeScreen() {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const [status, setStatus] = useState<DoubtStatus>();
  const query = api.useListDoubtPagesInfiniteQuery({ status });
  const isOutboxEmpty = useAppSelector((state) => selectOutboxItems(state).length === 0);
  const isNewStudent = !status && isOutboxEmpty && query.currentData?.pages[0]?.items.length === 0;
  const askDoubt = () => navigation.navigate("AskDoubt");

  return (
    <Screen
      header={
        <TabHeader
          title={`Hi, ${getShortName(user.displayName)}`}
          caption={formatClassAndBoard(user)}
          hasSearch={!isNewStudent}
        />
      }
    >
      <PagedList
        query={query}
        resourceName="your doubts"
        renderItem={(doubt) => <StudentDoubtCard doubt={doubt} />}
        getSectionTitle={(doubt) => DOUBT_STATUS_LABELS[doubt.status]}
        header={
          !isNewStudent && (
            <>
              <HeroCard title="Stuck on something?" caption="Type it, snap it or say it.">
                <Button label="+ Ask" variant="inverse" size="small" onPress={askDoubt} />
              </HeroCard>
              <StatusFilter value={status} onChange={setStatus} />
              <OutboxSection kind="doubt" />
            </>
          )
        }
        emptyState={
          isNewStudent ? (
            <StatusMessage
              icon="help"
              badges={INPUT_BADGES}
              title="No doubts yet — ask your first one."
              message="Type it, snap it or say it. A real expert will explain it to you."
            >
              <Button label="+ Ask" className="px-8" onPress={askDoubt} />
            </StatusMessage>
          ) : (
            status && (
              <StatusMessage
                icon="funnel"
                title={`No ${status} doubts`}
                message="Pick All to see the rest."
              />
            )
          )
        }
      />
    </Screen>
  );
}
