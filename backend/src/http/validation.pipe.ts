import { StandardSchemaValidationPipe } from '@nestjs/common';
import { z } from 'zod';
import { Refusal } from './refusal.ts';

const MAX_ISSUES_SHOWN = 5;

/** Refuses with a message such as `title: tooLong:100; body: required`. */
export const validationPipe = new StandardSchemaValidationPipe({
  exceptionFactory: issues =>
    new Refusal(
      'invalid_request',
      issues
        .slice(0, MAX_ISSUES_SHOWN)
        .map(({ path = [], message }) => `${z.core.toDotPath(path) || 'request'}: ${message}`)
        .join('; '),
    ),
});
