import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import FormField from './FormField';
import TextField, { type TextFieldHandle } from './TextField';
import { parseName } from '../utils/name';

interface Props {
  name: string;
  placeholder: string;
  /** An empty name is an error only after the user has tried to save it. */
  submitCount: number;
  onChange(name: string): void;
}

export default function NameField({
  name,
  placeholder,
  submitCount,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const parsed = parseName(name);
  const showsError = !parsed.ok && (submitCount > 0 || parsed.code === 'name_too_long');

  // Focus scrolls the field into view, so that a rejected Save never looks as if nothing happened.
  const inputRef = useRef<TextFieldHandle>(null);
  const focusIfInvalid = useEffectEvent(() => {
    if (showsError) inputRef.current?.focus();
  });
  useEffect(() => focusIfInvalid(), [submitCount]);

  return (
    <FormField label={t('common.name')}>
      <TextField
        ref={inputRef}
        label={t('common.name')}
        value={name}
        placeholder={placeholder}
        onChangeText={onChange}
        errorMessage={showsError ? t(`common.nameErrors.${parsed.code}`) : undefined}
        autoCapitalize="sentences"
        returnKeyType="done"
      />
    </FormField>
  );
}
