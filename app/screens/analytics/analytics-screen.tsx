import { useNavigation } from "@react-navigation/native";

import { StatGrid } from "@/components/analytics/stat-grid";
import { SubjectBreakdown } from "@/components/analytics/subject-breakdown";
import { WeeklyChart } from "@/components/analytics/weekly-chart";
import { TabHeader } from "@/components/notifications/tab-header";
import { Button } from "@/components/ui/button";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { ScrollBody } from "@/components/ui/scroll-body";
import { StatusMessage } from "@/components/ui/status-message";
import { useNow } from "@/hooks/use-now";
import { listWeekStarts, WEEK_COUNT } from "@/lib/domain/weeks";
import { api } from "@/lib/store/api/api";

export function AnalyticsScreen() {
  const navigation = useNavigation();
  const weekStarts = listWeekStarts(useNow());
  const query = api.useGetAnalyticsQuery({ weekStarts });

  return (
    <Screen header={<TabHeader title="Analytics" caption={`Last ${WEEK_COUNT} weeks`} />}>
      <QueryView query={query} resourceName="your analytics" skeleton="chart">
        {(analytics) => (
          <ScrollBody>
            <StatGrid analytics={analytics} />
            {analytics.solvedCount === 0 ? (
              <StatusMessage
                icon="bar-chart"
                title="Nothing to chart yet"
                message="Solve a doubt and your weeks, speed and ratings will show up here."
              >
                <Button
                  label="Open the queue"
                  onPress={() => navigation.navigate("Tabs", { screen: "Queue" })}
                />
              </StatusMessage>
            ) : (
              <>
                <WeeklyChart weekStarts={weekStarts} counts={analytics.weeklySolvedCounts} />
                <SubjectBreakdown analytics={analytics} />
              </>
            )}
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
