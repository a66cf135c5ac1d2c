export const commonText = {
  appName: "Driftline",
  back: "Back",
  cancel: "Cancel",
  close: "Close",
  delete: "Delete",
  dismiss: "Dismiss",
  done: "Done",
  edit: "Edit",
  loading: "Loading",
  premium: "Premium",
  retry: "Try again",
  save: "Save",
  seePremium: "See Premium",
  settings: "Settings",
  undo: "Undo",
  unknown: "Unknown",
  collapseSheet: "Show more of the map",
  expandSheet: "Show details",
  tabs: {
    map: "Map",
    plan: "Plan",
    fly: "Fly",
    chase: "Chase",
    logbook: "Logbook",
    groups: "Groups",
  },
  serverUnreachable: "Can’t reach the Driftline server. Check your connection and try again.",
  serverFailed: "The Driftline server had a problem. Try again in a moment.",
  unexpectedError: "That didn’t work. Try again.",
  crash: {
    title: "This screen stopped working",
    body: "Your flights and plans are safe, and a recording in progress carries on.",
  },
  notFound: {
    title: "This link leads nowhere",
    body: "It may be mistyped, or made for a newer version of Driftline.",
    action: "Open the map",
  },
  notificationChannels: { alert: "Flight alerts", notice: "Crew and groups" },
  tracking: { flight: "Recording your flight", chase: "Sharing your position with your crew" },
  storage: {
    writeFailed: "Your latest changes aren’t saved yet. The phone may be full: free some space.",
    unreadable:
      "Some saved data was damaged and couldn’t be opened. A copy of it is kept on this phone.",
  },
  location: {
    undetermined: {
      title: "Location is off",
      body: "Recording, live sharing and chase need your position.",
      action: "Allow location",
    },
    denied: {
      title: "Location access is denied",
      body: "Recording, live sharing and chase are off until you allow it.",
      action: "Open settings",
    },
    approximate: {
      title: "Location is only approximate",
      body: "Turn on precise location to record, share and chase.",
      action: "Open settings",
    },
  },
};

export const formText = {
  required: "Fill this in",
  notNumber: "Enter a number, such as 12.5",
  notWholeNumber: "Enter a whole number",
  ambiguousNumber: (grouped: number, decimal: number): string =>
    `This could mean ${grouped} or ${decimal}. Type the one you mean.`,
  outOfRange: (min: string, max: string): string => `Enter ${min} to ${max}`,
  calendar: {
    previousMonth: "Previous month",
    nextMonth: "Next month",
    weekdays: ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"],
  },
  fixFields: "Check the fields marked in red.",
  discard: {
    title: "Discard your changes?",
    body: "What you entered here isn’t saved.",
    confirm: "Discard",
    cancel: "Keep editing",
  },
};
