import { type ReactNode, useState } from "react";

import { IconButton } from "@/components/ui/icon-button";
import { Row, RowGroup } from "@/components/ui/row";
import { Sheet } from "@/components/ui/sheet";
import type { IconName } from "@/constants/icons";
import { useDisclosure } from "@/hooks/use-disclosure";

export interface MenuOption {
  icon: IconName;
  label: string;
  isDestructive?: boolean;
  /** Replaces the menu inside the same sheet. */
  renderPanel: (close: () => void) => ReactNode;
}

export function OptionsMenu({ options }: { options: MenuOption[] }) {
  const sheet = useDisclosure();
  if (options.length === 0) return null;
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More options" onPress={sheet.open} />
      {sheet.isOpen && <OptionsSheet options={options} onClose={sheet.close} />}
    </>
  );
}

interface OptionsSheetProps {
  options: MenuOption[];
  /** A row above the options that acts at once. */
  firstRow?: ReactNode;
  onClose: () => void;
}

export function OptionsSheet({ options, firstRow, onClose }: OptionsSheetProps) {
  const [selectedOption, setSelectedOption] = useState<MenuOption>();
  return (
    <Sheet label="Options" hasInputAtEnd onClose={onClose}>
      {selectedOption?.renderPanel(onClose) ?? (
        <RowGroup>
          {firstRow}
          {options.map((option) => (
            <Row
              key={option.label}
              icon={option.icon}
              label={option.label}
              isDestructive={option.isDestructive}
              onPress={() => setSelectedOption(option)}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
