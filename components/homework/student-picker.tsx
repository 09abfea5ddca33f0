import { useState } from "react";
import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Card } from "@/components/ui/card";
import { CardHeading } from "@/components/ui/card-heading";
import { ModalHeader } from "@/components/ui/header";
import { Icon } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { Modal } from "@/components/ui/modal";
import { PagedList } from "@/components/ui/paged-list";
import { Screen } from "@/components/ui/screen";
import { SearchField } from "@/components/ui/search-field";
import { StatusMessage } from "@/components/ui/status-message";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { useDisclosure } from "@/hooks/use-disclosure";
import { formatCount, joinDetails } from "@/lib/domain/text";
import type { StudentResponse } from "@/lib/generated/types.gen";
import { api } from "@/lib/store/api/api";

interface StudentPickerProps {
  /** Empty until a student is chosen. */
  studentName: string;
  onSelect: (student: StudentResponse) => void;
}

export function StudentPicker({ studentName, onSelect }: StudentPickerProps) {
  const modal = useDisclosure();

  function selectStudent(student: StudentResponse) {
    onSelect(student);
    modal.close();
  }

  return (
    <>
      <Card className="rounded-control py-2.5" onPress={modal.open}>
        <CardHeading
          title={studentName || "Choose a student"}
          caption={studentName ? "Tap to change" : "From those you have helped"}
          leading={
            studentName ? (
              <Avatar name={studentName} />
            ) : (
              <IconTile icon="person-add" color="accent" />
            )
          }
          trailing={<Icon name="chevron-down" />}
        />
      </Card>
      {modal.isOpen && <StudentSearch onSelect={selectStudent} onClose={modal.close} />}
    </>
  );
}

function StudentSearch({
  onSelect,
  onClose,
}: Pick<StudentPickerProps, "onSelect"> & { onClose: () => void }) {
  const [text, setText] = useState("");
  const query = api.useListStudentPagesInfiniteQuery({
    searchQuery: useDebouncedValue(text.trim()),
  });
  return (
    <Modal label="Your students" onClose={onClose}>
      <Screen header={<ModalHeader title="Your students" onClose={onClose} />}>
        <View className="px-gutter py-1.5">
          <SearchField label="Search by name" value={text} onChange={setText} />
        </View>
        <PagedList
          query={query}
          resourceName="your students"
          skeleton="rows"
          renderItem={(student) => (
            <Card onPress={() => onSelect(student)}>
              <CardHeading
                title={student.displayName}
                caption={joinDetails(
                  student.classLevel !== null && `Class ${student.classLevel}`,
                  `${formatCount(student.solvedDoubtCount, "doubt")} solved`,
                )}
                leading={<Avatar name={student.displayName} />}
              />
            </Card>
          )}
          emptyState={
            <StatusMessage
              icon="search"
              title="Nobody by that name"
              message="Check the spelling, or try the first few letters."
            />
          }
        />
      </Screen>
    </Modal>
  );
}
