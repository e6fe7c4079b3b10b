/** A refusal whose `message` is written for the user and is displayed as it is. */
export class UserError extends Error {
  override name = "UserError";
}
