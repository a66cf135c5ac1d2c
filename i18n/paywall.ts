export const paywallText = {
  title: "Driftline Premium",
  headline: "See where you’ll land, before you launch",
  features: {
    landing: {
      title: "Landing area and assessment",
      body: "Landing ellipses, what’s on the ground there, and the best fields",
    },
    altitudeSteps: {
      title: "Altitude steps",
      body: "Steer by changing height, and see the track follow",
    },
    winds: {
      title: "Winds at every height",
      body: "The steering chart, and the table by height and hour",
    },
    planningTools: {
      title: "Planning tools",
      body: "Compare profiles, find the launch window, fly to a target",
    },
    savedPlans: { title: "Saved plans", body: "Keep plans and rerun them with fresh winds" },
    groups: {
      title: "Groups and sharing",
      body: "Share flights with your team or event, and pick a driver",
    },
    gas: {
      title: "Gas balloon tools",
      body: "Ballast, pressure height and flights of up to 3 days",
    },
  },
  lockedTitle: (featureTitle: string): string => `${featureTitle} with Premium`,
  included: "Included",
  alwaysFree:
    "Always free: maps, single-altitude planning, safety checks, recording, the logbook, and everything a driver does.",
  periods: { month: "Monthly", year: "Yearly" },
  price: (price: string, period: string): string => `${price} a ${period}`,
  saving: (percent: number): string => `Save ${percent}%`,
  subscribe: "Subscribe",
  renewal: "Renews until you cancel it in your app store.",
  restore: "Restore purchases",
  loadingPlans: "Asking the store for prices",
  plansFailed: { title: "Can’t reach the store", body: "Check your connection to see the prices." },
  noPlans: {
    title: "Premium isn’t on sale in this version",
    body: "If your club or operator has given you Premium, sign in to use it.",
    signedInBody: "Your club or operator can add Premium to your account.",
  },
  signIn: "Sign in",
  purchaseFailed:
    "The purchase didn’t go through. Try again, or check your payment method in the store.",
  restoreFailed: "Can’t reach the store. Check your connection and try again.",
  nothingToRestore: "The store has no active subscription for this account.",
  purchased: "Premium is on. Good flying!",
  active: (date: string): string => `Premium is active until ${date}`,
  lapsed: (date: string): string =>
    `Your Premium ended on ${date}. Everything you saved is still here.`,
};

export type PremiumFeature = keyof typeof paywallText.features;
