import { z } from 'zod';

import type { Schemas } from '@/services/api/types';

import { createTextSchema } from './text';

type ReportReason = Schemas['ReportReason'];

const MAX_MESSAGE_LENGTH = 1000;

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  wrong_halal_status: 'The Halal status is wrong',
  closed: 'It has closed down',
  wrong_hours: 'The opening hours are wrong',
  wrong_location: 'The address or map pin is wrong',
  wrong_ingredients: 'The ingredients are wrong',
  wrong_name: 'The name is wrong',
  other: 'Something else',
};

export const RESTAURANT_REPORT_REASONS = [
  'wrong_halal_status',
  'closed',
  'wrong_hours',
  'wrong_location',
  'wrong_name',
  'other',
] as const satisfies ReportReason[];

export const PRODUCT_REPORT_REASONS = [
  'wrong_halal_status',
  'wrong_ingredients',
  'wrong_name',
  'other',
] as const satisfies ReportReason[];

export const reportSchema = z
  .object({
    reason: z.enum(
      [...RESTAURANT_REPORT_REASONS, ...PRODUCT_REPORT_REASONS],
      'Choose what is wrong'
    ),
    message: createTextSchema(MAX_MESSAGE_LENGTH),
  })
  .refine(({ reason, message }) => reason !== 'other' || message !== '', {
    path: ['message'],
    error: 'Tell us what is wrong',
  });
