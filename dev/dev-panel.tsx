import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Notice } from "@/components/ui/notice";
import { Row, RowGroup } from "@/components/ui/row";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/use-action";
import { useServices } from "@/hooks/use-services";
import { useAppDispatch } from "@/hooks/use-store";
import { useSuccessToast } from "@/hooks/use-success-toast";
import type { SignInResponse } from "@/lib/generated/types.gen";
import { closeSession, signIn } from "@/lib/store/session/session-thunks";
import { useState } from "react";
import { Pressable } from "react-native";

interface PanelData {
  accounts: { email: string; displayName: string; role: string }[];
  latestCode: [email: string, code: string] | undefined;
}

/** A handle on the screen's edge that opens the test logins and the latest emailed code. */
export function DevPanel() {
  const dispatch = useAppDispatch();
  const showSuccess = useSuccessToast();
  const { httpClient } = useServices();
  const [panel, setPanel] = useState<PanelData | null>(null);

  const openPanel = useAction(async () => {
    const { data: accounts } = await httpClient.get<PanelData["accounts"]>("/dev/accounts");
    const { data: codes } = await httpClient.get<Record<string, string>>("/dev/codes");
    setPanel({ accounts, latestCode: Object.entries(codes).at(-1) });
  });

  const switchAccount = useAction(async (email: string) => {
    await dispatch(closeSession());
    const { data } = await httpClient.post<SignInResponse>("/dev/sign-in", { email });
    await dispatch(signIn(data));
    setPanel(null);
  });

  const approveExperts = useAction(async () => {
    await httpClient.post("/dev/approve-experts");
    showSuccess("Pending experts are approved.");
    setPanel(null);
  });

  return (
    <>
      <Pressable
        role="button"
        aria-label="Dev tools"
        hitSlop={12}
        onPress={() => openPanel.run()}
        className="absolute right-0 top-1/3 rounded-l-lg bg-toast/80 py-4 pl-0.5"
      >
        <Icon name="build" size={14} color="white" />
      </Pressable>
      {panel && (
        <Sheet label="Dev tools" onClose={() => setPanel(null)}>
          <Text role="heading" variant="title">
            Dev tools
          </Text>
          <Notice
            icon="mail-outline"
            tone="accent"
            message={
              panel.latestCode
                ? `Latest code, for ${panel.latestCode.join(": ")}`
                : "No code has been emailed yet."
            }
          />
          <RowGroup>
            {panel.accounts.map(({ email, displayName, role }) => (
              <Row
                key={email}
                icon={role === "student" ? "school-outline" : "ribbon-outline"}
                label={`Sign in as ${displayName}`}
                onPress={() => switchAccount.run(email)}
              >
                <Text variant="caption">{role}</Text>
              </Row>
            ))}
          </RowGroup>
          <Button
            label="Approve pending experts"
            variant="soft"
            isBusy={approveExperts.isBusy}
            onPress={approveExperts.run}
          />
        </Sheet>
      )}
    </>
  );
}
