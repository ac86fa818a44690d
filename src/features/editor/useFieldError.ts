import { useTranslation } from 'react-i18next';

import { FIELD_RULES, getFieldError } from '@/domain/bookFields';

import { useEditor } from './EditorContext';

/** Returns the message for an invalid field, or null while it is valid. */
export function useFieldError(field: 'title' | 'author' | 'bodyRaw'): string | null {
  const { t } = useTranslation();
  const error = useEditor((state) => getFieldError(field, state.draft.book[field]));
  if (error === null) return null;
  return t(`editor.fieldError.${error}`, {
    field: t(`editor.field.${field}`),
    limit: FIELD_RULES[field].maxLength,
  });
}
