import { z } from 'zod';

import { CATEGORIES, MAX_NAME_LENGTH } from '@/domain/protocol/model';

const MAX_TITLE_LENGTH = 300;
const upTo = (length: number) => z.string().trim().max(length, `Keep it to ${length} characters.`);

export const renameSchema = z.object({
  name: upTo(MAX_NAME_LENGTH).min(1, 'Give it a name.'),
  agencyLabel: upTo(MAX_NAME_LENGTH),
});
export type RenameValues = z.infer<typeof renameSchema>;

export const sectionSchema = z.object({
  title: upTo(MAX_TITLE_LENGTH).min(1, 'Give it a title.'),
  category: z.enum(CATEGORIES),
  excluded: z.boolean(),
});
