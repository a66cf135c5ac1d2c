import { readFileSync } from "node:fs";
import { unzipSync, zipSync } from "fflate";
import { createMemoryFiles } from "@/dev/standIns/memoryFiles";
import { createBundleExtractor } from "@/services/maps/bundleExtractor";

const NAMES = ["world/light/2/1/1", "world/dark/0/0/0", "world/light/1/0/0"];
const ARCHIVE = zipSync(Object.fromEntries(NAMES.map((name) => [name, new Uint8Array([1])])), {
  level: 0,
});

function createFiles(contents, isDiskFull = () => false) {
  const readAsset = jest.fn(() => Promise.resolve(ARCHIVE));
  return createMemoryFiles({ contents, isDiskFull, readAsset });
}

test("low zooms are written first and the marker last", async () => {
  const contents = new Map();
  await createBundleExtractor(1, "a").extractAll(createFiles(contents));
  expect([...contents.keys()]).toEqual(
    [NAMES[1], NAMES[2], NAMES[0], "extracted"].map((name) => `maps/bundle/${name}`)
  );
});

test("the tiles on screen can be written ahead of the others", async () => {
  const contents = new Map();
  await createBundleExtractor(1, "a").extractEntries(createFiles(contents), [NAMES[0]]);
  expect([...contents.keys()]).toEqual([`maps/bundle/${NAMES[0]}`]);
});

test("a later start does not open the archive", async () => {
  const contents = new Map();
  await createBundleExtractor(1, "a").extractAll(createFiles(contents));
  const files = createFiles(contents);
  await createBundleExtractor(1, "a").extractAll(files);
  expect(files.readAsset).not.toHaveBeenCalled();
});

test("a new version removes the tiles of the earlier one", async () => {
  const contents = new Map([["maps/bundle/old/light/0/0/0", new Uint8Array(1)]]);
  await createBundleExtractor(1, "a").extractAll(createFiles(contents));
  await createBundleExtractor(1, "b").extractAll(createFiles(contents));
  expect(contents.size).toBe(NAMES.length + 1);
});

test("an extraction that a full disk stopped continues", async () => {
  const contents = new Map();
  let capacity = 1;
  const files = createFiles(contents, () => contents.size >= capacity);
  const extractor = createBundleExtractor(1, "a");
  await expect(extractor.extractAll(files)).rejects.toThrow(/No space/);
  capacity = 10;
  await extractor.extractAll(files);
  expect(contents.size).toBe(NAMES.length + 1);
});

test("every tile of the app's bundle is extracted byte for byte", async () => {
  const contents = new Map();
  const archive = readFileSync("assets/map/tiles.zip");
  const files = createMemoryFiles({ contents, readAsset: () => Promise.resolve(archive) });
  await createBundleExtractor(1, "a").extractAll(files);
  const changedEntries = Object.entries(unzipSync(archive)).filter(
    ([name, bytes]) => Buffer.compare(bytes, contents.get(`maps/bundle/${name}`)) !== 0
  );
  expect(changedEntries.map(([name]) => name)).toEqual([]);
});
