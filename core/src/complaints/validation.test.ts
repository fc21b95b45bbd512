import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildComplaint, VALID_INPUT } from '../../../dev/testing/localComplaints';
import {
  complaintSchema,
  complaintSubmissionSchema,
  EMPTY_COMPLAINT_INPUT,
  findInputErrors,
  isValidInput,
  toSubmission,
} from '.';

describe('description', () => {
  test.each([
    ['19 characters', 'a'.repeat(19), 'too_short'],
    ['20 characters', 'a'.repeat(20), undefined],
    ['1000 characters', 'a'.repeat(1000), undefined],
    ['1001 characters', 'a'.repeat(1001), 'too_long'],
    ['19 characters inside whitespace', ` \n${'a'.repeat(19)}  `, 'too_short'],
    ['10 emoji', '🚧'.repeat(10), 'too_short'],
    ['1000 emoji', '🚧'.repeat(1000), undefined],
  ])('validates %s', (_title, description, expectedCode) => {
    expect(findInputErrors({ ...VALID_INPUT, description }).description).toBe(expectedCode);
  });
});

describe('contact number', () => {
  test.each([
    ['+62 812-0000-1234', '+6281200001234'],
    ['0812 0000 1234', '081200001234'],
    ['(0812) 0000-1234', '081200001234'],
    ['\u202a+62\u00a0812\u20110000\u20111234\u202c', '+6281200001234'],
    [' ', null],
  ])('submits %j as %j', (contactPhone, expected) => {
    expect(toSubmission(buildComplaint({ contactPhone })).contactPhone).toBe(expected);
  });

  test.each([
    '14080',
    '(0260) 7600600',
    '081234567',
    '081234567890123',
    '6281200001234',
    '0812 0000 1234 x5',
  ])('rejects %s', (contactPhone) => {
    expect(findInputErrors({ ...VALID_INPUT, contactPhone })).toEqual({ contactPhone: 'invalid_phone' });
  });
});

describe('km marker', () => {
  test.each([
    ['', null],
    ['0', 0],
    ['57,2', 57.2],
    ['KM 57+200', 57.2],
  ])('submits %j as %j', (kmText, expected) => {
    expect(toSubmission(buildComplaint({ kmText })).kmMarker).toBe(expected);
  });

  test.each(['near the bridge', '57+', '-1', '9999'])('rejects %j', (kmText) => {
    expect(findInputErrors({ ...VALID_INPUT, kmText })).toEqual({ kmMarker: 'invalid' });
  });
});

test('an empty form lacks the road, category and description, in that order', () => {
  expect(Object.keys(findInputErrors(EMPTY_COMPLAINT_INPUT))).toEqual(['roadId', 'category', 'description']);
});

const typedInputs = fc.record({
  kmText: fc.oneof(fc.string(), fc.stringMatching(/^\d{1,3}([,+]\d{1,3})?$/)),
  description: fc.string({ unit: 'binary', minLength: 15, maxLength: 40 }),
  contactPhone: fc.oneof(fc.string(), fc.stringMatching(/^(08|\+62)( ?\d){7,13}$/)),
});

test('a stored draft keeps exactly what was typed', () => {
  fc.assert(
    fc.property(typedInputs, (input) => {
      expect(complaintSchema.parse(JSON.parse(JSON.stringify(buildComplaint(input))))).toMatchObject(input);
    }),
  );
});

test('the service accepts, unchanged, every submission that the form accepts', () => {
  fc.assert(
    fc.property(typedInputs.map((input) => buildComplaint(input)).filter(isValidInput), (complaint) => {
      const submission = toSubmission(complaint);
      expect(complaintSubmissionSchema.parse(JSON.parse(JSON.stringify(submission)))).toEqual(submission);
    }),
  );
});
