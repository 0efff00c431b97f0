import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import FormField from './FormField';
import TextField from './TextField';
import { parseName } from '../utils/name';

interface Props {
  name: string;
  placeholder: string;
  /** An empty name is an error only after the user has tried to save it. */
  wasSubmitted: boolean;
  onChange(name: string): void;
}

export default function NameField({
  name,
  placeholder,
  wasSubmitted,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const parsed = parseName(name);
  const showsError = !parsed.ok && (wasSubmitted || parsed.code === 'name_too_long');
  return (
    <FormField label={t('common.name')}>
      <TextField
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
