import { expect, test } from 'vitest';
import { PROBLEM_MESSAGES } from './problemMessages';

test('each problem shows the same values in Indonesian as in English', () => {
  for (const [code, { en, id }] of Object.entries(PROBLEM_MESSAGES)) {
    expect(new Set(id.match(/\{\w+\}/g)), code).toEqual(new Set(en.match(/\{\w+\}/g)));
  }
});
