import { Directory, File, Paths } from "expo-file-system";
import { isAvailableAsync, shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { deleteCachedExports, pickFile, shareFile } from "./files";

jest.mock("expo-sharing", () => ({ isAvailableAsync: jest.fn(), shareAsync: jest.fn() }));

const exportFile = { name: "coilbox-2027-01-10.json", content: '{"name":"Câble 🔌"}' };

function listCachedExports() {
  const directory = new Directory(Paths.cache, "exports");
  return directory.exists ? directory.list().map((file) => file.name) : [];
}

beforeEach(() => {
  deleteCachedExports();
  isAvailableAsync.mockResolvedValue(true);
  shareAsync.mockReset();
});

it("shares a cache file that holds the content", async () => {
  await shareFile(exportFile);

  expect(await new File(shareAsync.mock.calls[0][0]).text()).toBe(exportFile.content);
});

it("shares the file as JSON", async () => {
  await shareFile(exportFile);

  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/\.json$/),
    expect.objectContaining({ mimeType: "application/json" }),
  );
});

it("keeps only the latest export in the cache", async () => {
  await shareFile({ ...exportFile, name: "coilbox-2026-12-31.json" });
  await shareFile(exportFile);

  expect(listCachedExports()).toEqual([exportFile.name]);
});

it("deletes the cached export on request", async () => {
  await shareFile(exportFile);

  deleteCachedExports();

  expect(listCachedExports()).toEqual([]);
});

it("rejects when sharing is unavailable", async () => {
  isAvailableAsync.mockResolvedValue(false);

  await expect(shareFile(exportFile)).rejects.toThrow("unavailable");
});

it("resolves to null when the picker is cancelled", async () => {
  jest.spyOn(File, "pickFileAsync").mockResolvedValue({ canceled: true, result: null });

  expect(await pickFile()).toBeNull();
});

it("deletes a released file only on iOS, where it is a copy", async () => {
  const file = { size: null, exists: true, bytes: async () => new Uint8Array(), delete: jest.fn() };
  jest.spyOn(File, "pickFileAsync").mockResolvedValue({ canceled: false, result: file });

  (await pickFile()).release();

  expect(file.delete).toHaveBeenCalledTimes(Platform.select({ ios: 1, android: 0 }));
});
