import { View } from "react-native";

import { CropEditor } from "@/components/media/crop-editor";
import { AttachmentImage } from "@/components/media/image";
import { ImageSourceButtons } from "@/components/media/image-source-buttons";
import { Button } from "@/components/ui/button";
import { Field } from "@/components/ui/field";
import { IconButton } from "@/components/ui/icon-button";
import { SymbolKeyboard, SymbolToggle } from "@/components/ui/symbol-keyboard";
import { TextInput } from "@/components/ui/text-input";
import { SYMBOL_GROUPS } from "@/constants/symbols";
import { useChatComposer } from "@/hooks/use-chat-composer";
import { useDisclosure } from "@/hooks/use-disclosure";
import { type ImageSource, useImagePicker } from "@/hooks/use-image-picker";
import { useSymbolInput } from "@/hooks/use-symbol-input";
import type { LocalImage } from "@/lib/domain/local-media";

export function ChatComposer({ chatId }: { chatId: string }) {
  const composer = useChatComposer(chatId);
  const symbolInput = useSymbolInput(composer.text, composer.changeText);
  const sourceChoice = useDisclosure();
  const picker = useImagePicker(1, ([image]) => composer.changeImage(image ?? null));

  function pickImage(source: ImageSource) {
    sourceChoice.close();
    picker.pickImages(source);
  }

  return (
    <Field error={composer.error}>
      {sourceChoice.isOpen && <ImageSourceButtons onSelect={pickImage} />}
      {composer.image && <ImageDraft image={composer.image} onChange={composer.changeImage} />}
      <View className="flex-row items-end gap-2">
        <IconButton
          icon="image-outline"
          label="Add a photo"
          isDisabled={picker.isBusy}
          onPress={sourceChoice.toggle}
        />
        <View className="flex-1 flex-row items-end rounded-3xl border border-border bg-surface pl-stack">
          <TextInput
            aria-label="Message"
            placeholder="Message"
            multiline
            value={composer.text}
            onChangeText={composer.changeText}
            onFocus={symbolInput.closeKeyboard}
            className="max-h-28 min-h-touch py-[11px] leading-[22px]"
            {...symbolInput.inputProps}
          />
          <SymbolToggle input={symbolInput} />
        </View>
        <IconButton
          icon="arrow-up"
          label="Send"
          variant="primary"
          isDisabled={!composer.canSend}
          onPress={composer.sendMessage}
        />
      </View>
      <SymbolKeyboard groups={SYMBOL_GROUPS} input={symbolInput} />
    </Field>
  );
}

function ImageDraft({
  image,
  onChange,
}: {
  image: LocalImage;
  onChange: (image: LocalImage | null) => void;
}) {
  const editor = useDisclosure();
  return (
    <View className="flex-row items-center gap-2">
      <View className="h-16 w-16 overflow-hidden rounded-xl border border-border bg-white">
        <AttachmentImage image={image} fit="cover" />
      </View>
      <Button label="Crop" icon="crop" variant="soft" size="small" onPress={editor.open} />
      <IconButton icon="trash-outline" label="Remove photo" onPress={() => onChange(null)} />
      {editor.isOpen && <CropEditor image={image} onSave={onChange} onClose={editor.close} />}
    </View>
  );
}
