import type { PilotPlaceKind } from "@/domain/assessment/pilotPlace";

export const placesText = {
  title: "Your places",
  add: "Add a place",
  kinds: { welcome: "Welcome", avoid: "Avoid" } satisfies Record<PilotPlaceKind, string>,
  kindHints: {
    welcome: "Fields here rank higher.",
    avoid: "Fields that touch this circle are never suggested.",
  } satisfies Record<PilotPlaceKind, string>,
  marker: (kind: string, name: string): string => `${kind}: ${name}`,
  search: "Search names and notes",
  noMatch: "No place matches your search.",
  empty: {
    title: "Remember where you’re welcome",
    body: "Mark friendly landowners, locked gates and livestock. Driftline uses them when it ranks landing fields.",
  },
  missing: { title: "This place is gone", body: "It was deleted from this phone." },
  form: {
    newTitle: "New place",
    editTitle: "Edit place",
    kind: "Kind of place",
    name: "Name",
    notes: "Notes",
    notesHint: "Landowner, phone number, gate, livestock",
    radius: "Radius",
    moveHint: "Tap the map to move the place",
    currentPosition: "Use my position",
    save: "Save place",
    tooLong: (maxLength: number): string => `Use at most ${maxLength} characters`,
  },
  delete: "Delete place",
  deleted: (name: string): string => `Deleted ${name}`,
};
