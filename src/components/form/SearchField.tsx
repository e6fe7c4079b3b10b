import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "@/components/controls/Icon";
import { IconButton } from "@/components/controls/IconButton";
import { spacing } from "@/theme/tokens";
import { InputBox } from "./InputBox";

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  return (
    <InputBox
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="search" size={18} tone="muted" />}
      trailing={
        value !== "" && (
          <IconButton
            variant="plain"
            icon="close-circle"
            tone="muted"
            label="Clear search"
            onPress={() => onChangeText("")}
            style={styles.clearButton}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -spacing.md },
});
