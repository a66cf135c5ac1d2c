import { formatCompassPoint, formatCount } from "./formatter";

export const chaseText = {
  title: "Chase",
  ago: (age: string): string => `${age} ago`,
  signals: { live: "Live", delayed: "Delayed", lost: "Signal lost" },
  noPosition: "No position yet",
  waiting: {
    title: "No pilot to chase yet",
    body: "Your pilot picks you as their driver. The request arrives while Driftline is open.",
    action: "Your groups",
  },
  noGroup: {
    title: "Join your pilot’s group",
    body: "Open their invite link or scan their QR code. Then they can pick you as their driver.",
  },
  unapproved: {
    title: "Waiting for approval",
    body: (groupName: string): string =>
      `Once an admin of ${groupName} lets you in, your pilot can pick you as their driver.`,
  },
  phaseChanges: {
    flying: {
      title: (pilotName: string): string => `${pilotName} is in the air`,
      body: "Open Driftline to see the landing area.",
    },
    landed: {
      title: (pilotName: string): string => `${pilotName} has landed`,
      body: "Open Driftline to navigate to the exact position.",
    },
  },
  request: {
    title: (pilotName: string): string => `${pilotName} asks you to drive`,
    body: "You’ll see each other’s position until one of you ends the chase.",
    switchesMode: "Accepting switches Driftline to Driver mode.",
    needsLocation: "Allow location first, so that your pilot can see you.",
    accept: "Accept",
    decline: "Decline",
  },
  accepted: {
    title: (driverName: string): string => `${driverName} is your driver`,
    body: "They now see your plan, your position and your landing area.",
  },
  ended: {
    declined: (name: string): string => `${name} can’t drive this time`,
    cancelled: (name: string): string => `${name} withdrew the request`,
    ended: (name: string): string => `${name} ended the chase`,
    recovered: (name: string): string => `${name} marked the balloon as recovered`,
    leftGroup: (name: string): string => `You and ${name} no longer share a group`,
  },
  endedBody: "You no longer see each other’s position.",
  end: {
    action: "End chase",
    recovered: "Balloon recovered",
    title: "End the chase?",
    recoveredTitle: "Is the balloon recovered?",
    body: (name: string): string => `You and ${name} stop seeing each other’s position.`,
  },
  messages: {
    launching: "Launching",
    landingSoon: "Landing soon",
    landed: "Landed",
    needHelp: "Need help",
    onMyWay: "On my way",
    atTheField: "At the field",
  },
  messaging: {
    send: (message: string): string => `Send: ${message}`,
    quoted: (message: string, age: string): string => `“${message}” · ${age}`,
    received: (name: string, message: string): string => `${name}: ${message}`,
    sent: (message: string, age: string): string => `You sent “${message}” ${age} ago`,
    unsent: (message: string): string => `“${message}” is waiting for a connection`,
  },
  moved: {
    title: (distance: string, bearingDeg: number): string =>
      `The landing area moved ${distance} ${formatCompassPoint(bearingDeg)}`,
    body: "Start navigation again for the new route.",
  },
  driver: {
    ownPosition: "Your position",
    distance: "Distance",
    bearing: "Bearing",
    landingIn: "Landing in",
    launch: "Launch",
    status: "Status",
    waiting: "Waiting",
    landed: "Landed",
    altitude: (altitude: string): string => `${altitude} MSL`,
    trendArrows: { climbing: " ↑", descending: " ↓", level: "" },
    bases: {
      descendNow: "This assumes they start down now.",
      intendedField: "This assumes they steer for their field.",
      pilotTime: "By the pilot’s own landing time.",
    },
    noPrediction: "The pilot’s phone has no landing prediction yet.",
    oldPrediction: (age: string): string => `Last known landing area, from ${age} ago.`,
    plan: (launchTime: string, duration: string): string =>
      `Planned: launch ${launchTime}, ${duration} in the air.`,
    noPlan: "Your pilot hasn’t shared a plan yet.",
    noNextPlan: "No new flight is planned yet.",
    landedAt: (coordinates: string, time: string | null): string =>
      time ? `On the ground since ${time}, at ${coordinates}` : `On the ground at ${coordinates}`,
    lastFlight: (time: string | null): string =>
      time ? `The last flight landed ${time}.` : "The last flight is over.",
    navigate: {
      access: "Navigate to field access",
      field: "Navigate to the field",
      landing: "Navigate to landing area",
      balloon: "Navigate to the pilot",
    },
    navigateShort: "Navigate",
    navigationFailed: "No maps app opened. Copy the coordinates instead.",
    more: "More actions",
    copy: "Copy coordinates",
    copied: "Coordinates copied",
    download: "Download this map",
    downloadHint: "For the roads where there’s no signal",
    areaName: (pilotName: string): string => `Chase with ${pilotName}`,
  },
  crew: {
    title: "Crew and live sharing",
    driverTitle: "Who sees you",
    yourDriver: "Your driver",
    yourPilot: "Your pilot",
    choose: "Choose a driver",
    chooseHint: "They see your position and landing area",
    askAgain: (name: string): string => `Ask ${name} again`,
    askAgainHint: "Your driver last time",
    asked: (name: string): string => `Waiting for ${name}`,
    askedHint:
      "If their app is closed, they get your request when they next open it. A call or a text helps.",
    askedOffline: "Your request is sent once you have a connection.",
    withdraw: "Withdraw request",
    away: (distance: string): string => `${distance} away`,
    groups: "Live to groups",
    pilotGroupsHint:
      "A group sees your position and track from the start of a recording until you save or discard it.",
    driverGroupsHint:
      "A group sees your position for as long as its switch is on, also while your screen is locked.",
    noGroups: "Join a group to share your position with it",
    stopAll: "Stop all sharing",
    stopAllTitle: "Stop all sharing?",
    stopAllBody: "No group sees your position any more, and your chase ends.",
    trackingFailed:
      "Location couldn’t start, so sharing pauses when the screen locks. Check that location services are on.",
    audience(partnerName: string | null, groupCount: number): string {
      const names = [partnerName, groupCount > 0 ? formatCount(groupCount, "group") : null];
      return `Sharing with ${names.filter(Boolean).join(" and ")}`;
    },
    shortStatus: { paused: "Not sharing", sharing: "Sharing" },
    pilotAudience: "your pilot",
    noAudience: "Nobody sees your position",
    audienceInFlight: (groupCount: number): string =>
      `${formatCount(groupCount, "group")} will see your next flight`,
    paused: "Offline: sharing paused",
    pausedForLocation: "No location: sharing paused",
  },
  picker: {
    search: "Search your groups",
    emptyTitle: "Nobody to ask yet",
    emptyBody: "Your driver needs to be in one of your groups. Drivers join for free.",
    noMatch: "Nobody in your groups has that name.",
    more: "Search by name to find other members.",
  },
  live: {
    count: (count: number): string => `${count} live now`,
    phases: {
      preparing: "Getting ready",
      flying: "In the air",
      landed: "Landed",
      driving: "Driver",
    },
    cluster: (count: number): string => `${count} live positions. Zoom in`,
  },
  groupChanges: {
    requested: "Someone asks to join.",
    invited: "You’re invited to join.",
    approved: "Your request was approved.",
    rejected: "Your request was declined.",
    removed: "You’re no longer a member.",
    details: null,
    members: null,
    flights: null,
  },
};
