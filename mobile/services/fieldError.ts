import { UserFacingError } from './errorMessages';

/** A refusal that a form shows beside its field `fieldName`. */
export class FieldError extends UserFacingError {
  readonly fieldName: string;

  constructor(fieldName: string, message: string) {
    super(message);
    this.fieldName = fieldName;
  }
}
