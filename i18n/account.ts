import { formatCount } from "./formatter";

export const accountText = {
  title: "Account",
  signIn: "Sign in",
  signInHint: "Only needed for groups and chase",
  email: {
    title: "Sign in with your email",
    body: "We’ll send you a six-digit code. There’s no password, and your flights stay on this phone.",
    label: "Email address",
    invalid: "Enter an address such as name@example.com",
    submit: "Send code",
  },
  code: {
    title: "Check your email",
    body: (email: string): string => `We sent a six-digit code to ${email}.`,
    label: "Code",
    invalid: "Enter the six digits from the email",
    resend: "Send a new code",
    resent: "A new code is on its way.",
    changeEmail: "Use another address",
  },
  name: {
    title: "What should your crew call you?",
    body: "Members of your groups see this name.",
    label: "Your name",
    tooLong: "Use at most 60 characters",
    saved: "Name saved",
  },
  expired: {
    title: "You were signed out",
    body: (email: string, changeCount: number): string =>
      changeCount === 0
        ? `Sign in again as ${email} to reach your groups.`
        : `Sign in again as ${email} to send ${formatCount(changeCount, "waiting change")}. Another address discards them.`,
  },
  signOut: {
    action: "Sign out",
    title: "Sign out?",
    body: (changeCount: number): string =>
      `${changeCount > 0 ? `${formatCount(changeCount, "change")} that couldn’t be sent will be discarded. ` : ""}Live sharing stops, and any chase ends. Your flights and plans stay on this phone.`,
  },
  remove: {
    action: "Delete account",
    title: "Delete your account?",
    body: "Your shared flights and memberships are deleted from the server for good. Groups you own pass to another member. Your logbook stays on this phone. A subscription keeps running until you cancel it in your app store.",
    done: "Your account is deleted.",
  },
  sync: {
    pending: "Pending",
    waiting: (changeCount: number): string =>
      `${formatCount(changeCount, "change")} waiting to be sent`,
    cached: (age: string): string =>
      `No connection to the server. Showing what it said ${age} ago.`,
    failedTitle: "Couldn’t load this",
  },
  refusedWrites: {
    updateAccount: "Your account wasn’t updated",
    submitReceipt: "Premium wasn’t added to your account",
    uploadImage: "The picture wasn’t uploaded",
    createGroup: "The group wasn’t created",
    updateGroup: "The group wasn’t changed",
    extendGroup: "The group wasn’t extended",
    deleteGroup: "The group wasn’t deleted",
    leaveGroup: "You’re still in the group",
    acceptInvitation: "The invitation wasn’t accepted",
    regenerateCode: "The invite code wasn’t replaced",
    inviteByEmail: "The invitation wasn’t sent",
    transferGroup: "The group wasn’t handed over",
    approveMember: "The request wasn’t approved",
    approveMembers: "The requests weren’t approved",
    removeMember: "The member wasn’t removed",
    changeRole: "The role wasn’t changed",
    shareFlight: "The flight wasn’t shared",
    unshareFlight: "The flight is still shared",
    renameFlight: "Your groups still see the flight’s old name",
    deleteFlight: "The shared copy of the flight wasn’t deleted",
    startLiveShare: "Live sharing didn’t start",
    stopLiveShare: "The server didn’t end live sharing",
    stopAllLiveShares: "The server didn’t end live sharing",
    requestChase: "The driver wasn’t asked",
    acceptChase: "The chase request wasn’t accepted",
    endChase: "The chase wasn’t ended",
  },
};
