export type RefusalCode =
  | 'invalid'
  | 'required'
  | 'immutableField'
  | 'notFound'
  | 'alreadyExists'
  | 'erased'
  | 'conflict'
  | 'photosNotAllowed'
  | 'classNotArchived'
  | 'classMismatch'
  | 'moduleMismatch'
  | 'goalMismatch'
  | 'notAssignment'
  | 'activityHasSubmissions'
  | 'matrixRequired'
  | 'matrixInUse'
  | 'unknownRating'
  | 'scoreOutOfRange'
  | 'maximumBelowScore';

/** What a refusal concerns. Holds no record content, so it is safe to store and log. */
export interface RefusalDetails {
  /** Dotted path of the input field. */
  field?: string;
  /** Ids of the records that caused the refusal. */
  ids?: string[];
  /** The numeric limit that was exceeded. */
  limit?: number;
}

/** Thrown when a command's input breaks a schema or a rule. The command has no effect. */
export class Refusal extends Error {
  override readonly name = 'Refusal';
  readonly code: RefusalCode;
  readonly details: RefusalDetails;

  constructor(
    code: RefusalCode,
    message: string,
    details: RefusalDetails = {},
  ) {
    super(message);
    this.code = code;
    this.details = details;
  }
}
