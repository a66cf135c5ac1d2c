import { File, Paths } from "expo-file-system";
import { deviceFiles } from "@/services/device/files";

afterEach(async () => {
  jest.restoreAllMocks();
  await deviceFiles.delete("data");
});

test("a missing file reads as null", async () => {
  expect(await deviceFiles.readText("data/missing")).toBeNull();
});

test("a write replaces the content and leaves no other file", async () => {
  await deviceFiles.write("data/plan", "first");
  await deviceFiles.write("data/plan", "second");
  expect(await deviceFiles.readText("data/plan")).toBe("second");
  expect(await deviceFiles.list("data")).toEqual([{ isDirectory: false, name: "plan" }]);
});

test("a write that fails keeps the previous content", async () => {
  await deviceFiles.write("data/plan", "first");
  jest.spyOn(File.prototype, "write").mockImplementation(() => {
    throw new Error("No space left");
  });
  await expect(deviceFiles.write("data/plan", "second")).rejects.toThrow("No space left");
  expect(await deviceFiles.readText("data/plan")).toBe("first");
});

test("a replacement that a killed process interrupted is finished by the next read", async () => {
  const replacement = new File(Paths.document, "data/plan.replacement");
  replacement.create({ intermediates: true });
  replacement.write("second");
  expect(await deviceFiles.readText("data/plan")).toBe("second");
});

test("a range of appended text stops at the end of the file", async () => {
  await deviceFiles.appendText("data/track", "ab");
  await deviceFiles.appendText("data/track", "cd");
  expect([...(await deviceFiles.readRange("data/track", 1, 100))]).toEqual([98, 99, 100]);
});

test("an absolute path has no scheme and no percent escapes", () => {
  expect(deviceFiles.getAbsolutePath("map tiles")).toBe("/mock/document/map tiles");
});

test("an append to a full disk rejects and closes its handle", async () => {
  const handle = {
    close: jest.fn(),
    writeBytes: () => {
      throw new Error("No space left");
    },
  };
  jest.spyOn(File.prototype, "open").mockReturnValue(handle);
  await expect(deviceFiles.appendText("data/track", "ab")).rejects.toThrow("No space left");
  expect(handle.close).toHaveBeenCalled();
});
