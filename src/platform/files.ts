import { Directory, File, Paths } from "expo-file-system";
import { isAvailableAsync, shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import type { PickedFile } from "@/data/services";
import type { ExportFile } from "@/domain/transfer/exportFile";

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, "exports");
}

export function deleteCachedExports(): void {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}

export async function shareFile({ name, content }: ExportFile): Promise<void> {
  if (!(await isAvailableAsync())) throw new Error("expo-sharing reports that it is unavailable");

  // The receiver may read the file after `shareAsync` resolves, so it stays until the next export.
  deleteCachedExports();
  const file = new File(getExportDirectory(), name);
  file.create({ intermediates: true });
  file.write(content);
  await shareAsync(file.uri, {
    mimeType: "application/json",
    UTI: "public.json",
    dialogTitle: "Export catalogue",
  });
}

export async function pickFile(): Promise<PickedFile | null> {
  // No MIME filter: Android providers report any type for a JSON file.
  const { result: file } = await File.pickFileAsync();
  if (!file) return null;
  return {
    byteCount: file.size ?? 0,
    readBytes: () => file.bytes(),
    release() {
      // iOS returns a temporary copy, which would outlive an erase. Android returns the original.
      if (Platform.OS === "ios" && file.exists) file.delete();
    },
  };
}
