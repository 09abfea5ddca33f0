import { StatusBar } from "expo-status-bar";
import type { PropsWithChildren } from "react";

import { ModalHeader } from "@/components/ui/header";
import { Modal } from "@/components/ui/modal";
import { Screen } from "@/components/ui/screen";
import { ColorSchemeContext } from "@/hooks/use-theme";

interface DarkModalProps extends PropsWithChildren {
  title: string;
  caption: string;
  onClose: () => void;
}

/** A full-screen surround for a photo, dark in either theme. */
export function DarkModal({ title, caption, onClose, children }: DarkModalProps) {
  return (
    <ColorSchemeContext value="dark">
      <Modal label={title} onClose={onClose}>
        <StatusBar style="light" />
        <Screen header={<ModalHeader title={title} caption={caption} onClose={onClose} />}>
          {children}
        </Screen>
      </Modal>
    </ColorSchemeContext>
  );
}
