import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { ScrollBody } from "@/components/ui/scroll-body";
import { Skeleton, type SkeletonLayout } from "@/components/ui/skeleton";
import { StatusMessage } from "@/components/ui/status-message";
import { isRefusal, toFailure } from "@/lib/domain/failure";

export interface QueryState<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => PromiseLike<unknown>;
}

interface QueryProps<Data> {
  query: QueryState<Data>;
  /** Completes "We couldn’t load …". */
  resourceName: string;
  skeleton?: SkeletonLayout;
}

/** Renders `children` with the query's data, or else a screen body with its loading or error state. */
export function QueryView<Data>({
  children,
  ...props
}: QueryProps<Data> & { children: (data: Data) => ReactNode }) {
  const data = getVisibleData(props.query);
  if (data !== undefined) return children(data);
  return (
    <ScrollBody>
      <QueryFallback {...props} />
    </ScrollBody>
  );
}

/** Cached data stays through a network failure, but not once the server has refused access. */
export function getVisibleData<Data>({ currentData, error }: QueryState<Data>): Data | undefined {
  return isRefusal(error) ? undefined : currentData;
}

export function QueryFallback({ query, resourceName, skeleton = "detail" }: QueryProps<unknown>) {
  if (query.error === undefined) return <Skeleton layout={skeleton} />;
  const { kind, message } = toFailure(query.error);
  if (kind === "refusal") {
    return <StatusMessage icon="eye-off" title="Not available" message={message} />;
  }
  return (
    <StatusMessage
      icon="cloud-offline"
      title={`We couldn’t load ${resourceName}`}
      message={message}
    >
      <Button
        label="Try again"
        icon="refresh"
        isBusy={query.isFetching}
        onPress={() => void query.refetch()}
      />
    </StatusMessage>
  );
}
