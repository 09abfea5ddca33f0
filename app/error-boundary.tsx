import { Component, type PropsWithChildren } from "react";

import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { StatusMessage } from "@/components/ui/status-message";

/** Catches a screen that fails to render. Recovery remounts the navigator at its first screen. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <StatusMessage
          icon="construct"
          title="Something went wrong"
          message="That was our mistake. Your drafts and unsent work are safe."
        >
          <Button label="Back to start" onPress={() => this.setState({ hasError: false })} />
        </StatusMessage>
      </Screen>
    );
  }
}
