const PROBLEM_MESSAGES = {
  tooLong: "the text exceeds the character limit",
  noWinds: "no row with a height, a direction and a speed was found",
  unreadableRow: "expected a height, a direction and a speed",
  columnMismatch: "the row does not match the columns of the header",
  severalSoundings: "the text holds more than one sounding",
  invalidHeight: "the height is not a number within the supported range",
  invalidDirection: "the direction is not a number from 0 to 360",
  invalidSpeed: "the speed is not a number within the supported range",
  invalidTime: "the time is not in the form YYYY-MM-DD HH:MM",
  repeatedHeight: "an earlier line has another wind at this height",
  missingAltitudeUnit: "the height unit is not stated; pass altitudeUnit",
  missingSpeedUnit: "the speed unit is not stated; pass speedUnit",
  missingGround: "the height is above the ground; pass groundM",
  missingDeclination: "the direction is magnetic; pass declinationDeg",
  missingStation: "the bulletin has several stations; pass one of them as station",
} as const;

export type SoundingProblem = keyof typeof PROBLEM_MESSAGES;

const MAX_VALUE_LENGTH = 60;

export class SoundingError extends Error {
  readonly problem: SoundingProblem;
  /** Counted from 1. */
  readonly lineNumber: number;
  /** The start of the offending text. */
  readonly value: string;

  constructor(problem: SoundingProblem, lineNumber: number, text: string) {
    const value = text.trim().slice(0, MAX_VALUE_LENGTH);
    super(`Line ${lineNumber}: ${PROBLEM_MESSAGES[problem]} ("${value}").`);
    this.name = "SoundingError";
    this.problem = problem;
    this.lineNumber = lineNumber;
    this.value = value;
  }
}
