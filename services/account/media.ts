import { commonText } from "@/i18n/common";
import { type ApiClient, unwrapResponse } from "@/services/api/client";
import { createResponseError, ServerUnavailableError } from "@/services/api/errors";
import type { Services } from "@/services/services";

/** Holds everything that belongs to the signed-in account, and is deleted at sign-out. */
export const ACCOUNT_DIRECTORY = "account";

/** What a signed-in request needs. */
export interface Connection {
  api: ApiClient;
  headers: Record<string, string>;
  services: Services;
}

export function getMediaPath(mediaId: string): string {
  return `${ACCOUNT_DIRECTORY}/media/${mediaId}`;
}

function parseErrorBody(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return null;
  }
}

/** Uploads the file at `getMediaPath(media.id)`. */
export async function uploadMedia(
  { headers, services: { network } }: Connection,
  media: { id: string; kind: "image" | "track" }
): Promise<void> {
  const { id, kind } = media;
  const { body, status } = await network
    .uploadFile({
      fields: { id, kind },
      filePath: getMediaPath(id),
      headers,
      url: `${network.serverUrl}/media`,
    })
    .catch((cause: unknown) => {
      throw new ServerUnavailableError(commonText.serverUnreachable, { cause });
    });
  if (status !== 204) {
    throw createResponseError(status, parseErrorBody(body));
  }
}

/** Returns a media file. Its content never changes, so it is downloaded once. */
export async function readMedia(
  { api, services: { files } }: Connection,
  mediaId: string
): Promise<Uint8Array> {
  const storedBytes = await files.readBytes(getMediaPath(mediaId));
  if (storedBytes) {
    return storedBytes;
  }
  const buffer = await unwrapResponse(
    api.GET("/media/{mediaId}", { params: { path: { mediaId } }, parseAs: "arrayBuffer" })
  );
  const bytes = new Uint8Array(buffer);
  // On a full disk the download is still usable.
  await files.write(getMediaPath(mediaId), bytes).catch(() => undefined);
  return bytes;
}
