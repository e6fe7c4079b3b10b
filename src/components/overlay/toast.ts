import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

const SUCCESS_VISIBILITY_MS = 2200;
const ERROR_VISIBILITY_MS = 6000;
const UNDO_VISIBILITY_MS = 8000;
const SCREEN_READER_UNDO_VISIBILITY_MS = 30_000;

export interface ToastContent {
  title: string;
  detail?: string;
  onUndo?: () => void;
}

function showToast(type: "success" | "error", content: ToastContent, visibilityTime: number): void {
  Toast.show({ type, props: content, visibilityTime });
  const sentences = [content.title, content.detail, content.onUndo && "Undo is available"];
  AccessibilityInfo.announceForAccessibility(sentences.filter(Boolean).join(". "));
}

export async function showSuccessToast(content: ToastContent): Promise<void> {
  if (!content.onUndo) return showToast("success", content, SUCCESS_VISIBILITY_MS);
  const hasScreenReader = await AccessibilityInfo.isScreenReaderEnabled();
  showToast(
    "success",
    content,
    hasScreenReader ? SCREEN_READER_UNDO_VISIBILITY_MS : UNDO_VISIBILITY_MS,
  );
}

export function showErrorToast(title: string, detail: string): void {
  showToast("error", { title, detail }, ERROR_VISIBILITY_MS);
}
