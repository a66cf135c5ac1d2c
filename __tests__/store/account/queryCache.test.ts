import { QueryClient } from "@tanstack/react-query";
import storedAnswer from "@/__tests__/fixtures/formats/v1/account-cache.json";
import { createMemoryServices } from "@/dev/createMemoryServices";
import { createFiestaTracks } from "@/dev/sampleFiesta";
import { createTracksQuery, reuseOutlines } from "@/store/account/queries";
import { createQueryPersister } from "@/store/account/queryCache";

const CACHE_PATH = "account/cache/tanstack-query-.account.shares.flight.json";

async function restoreAnswer(text) {
  const { files } = createMemoryServices();
  await files.write(CACHE_PATH, text);
  return createQueryPersister(files).retrieveQuery(storedAnswer.queryHash);
}

async function storeAndRestoreTracks(tracks) {
  const { key, reduceForCache } = createTracksQuery("group");
  const persister = createQueryPersister(createMemoryServices().files, reduceForCache);
  const client = new QueryClient();
  client.setQueryData(key, tracks);
  await persister.persistQueryByKey(key, client);
  client.clear();
  return persister.retrieveQuery(JSON.stringify(key));
}

test("version 1 of a cached answer opens whole", async () => {
  expect(await restoreAnswer(JSON.stringify(storedAnswer))).toEqual(["group"]);
});

test("a truncated answer counts as missing", async () => {
  expect(await restoreAnswer(JSON.stringify(storedAnswer).slice(0, 50))).toBeUndefined();
});

test("a small group's tracks are cached whole", async () => {
  const tracks = createFiestaTracks(20, 0);
  expect(await storeAndRestoreTracks(tracks)).toEqual(tracks);
});

test("an event's tracks are all cached, with 8,000 points at most", async () => {
  const tracks = await storeAndRestoreTracks(createFiestaTracks(500, 0));
  expect(tracks.map(({ outline }) => outline.length)).toEqual(new Array(500).fill(16));
});

test("the server's full outlines replace thinned ones from the cache", async () => {
  const tracks = createFiestaTracks(500, 0);
  const [{ outline }] = reuseOutlines(await storeAndRestoreTracks(tracks), tracks);
  expect(outline).toEqual(tracks[0].outline);
});
