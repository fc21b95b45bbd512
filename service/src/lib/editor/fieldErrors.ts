/** Why a field was refused, as data that the form translates. */
import type { FieldName } from './fields';

export type FieldErrorCode =
  | 'required'
  | 'invalid'
  | 'phone'
  | 'url'
  | 'decimal'
  | 'integer'
  | 'km'
  | 'kmBreaks'
  | 'latitude'
  | 'longitude'
  | 'dateTime'
  | 'tooLong'
  | 'tooMany'
  | 'tooLarge'
  | 'tooSmall'
  | 'duplicate'
  | 'missingReference'
  | 'pastExpiry'
  | 'kmOrder'
  | 'kmOffRoad'
  | 'sameRoadLink'
  | 'gateHasTariffs'
  | 'noSurveyedLine';

export interface FieldError {
  code: FieldErrorCode;
  limit?: number;
}

export type FieldErrors = Partial<Record<FieldName, FieldError>>;
