/** The plan's own profile is the first. */
export const PROFILE_LETTERS = ["A", "B", "C", "D"];
