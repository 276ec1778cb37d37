import languages from 'iso-639-1';
import { useTranslation } from 'react-i18next';
import { updateProject } from '../../store/projects';
import type { Project } from '../../store/types';
import { Picker, type Option } from '../kit/Picker';

/** Each under its own name, which its speakers know whatever the interface's language. */
const OPTIONS: Option<string>[] = languages
  .getAllCodes()
  .map((code) => ({ value: code, label: languages.getNativeName(code), detail: code }));

export const LanguagePicker = ({ project: { id, scriptLanguage } }: { project: Project }) => {
  const { t } = useTranslation();
  const isListed = OPTIONS.some((option) => option.value === scriptLanguage);
  return (
    <Picker
      label={t('importing.language')}
      options={isListed ? OPTIONS : [{ value: scriptLanguage, label: scriptLanguage }, ...OPTIONS]}
      value={scriptLanguage}
      onChange={(chosen) => updateProject(id, { scriptLanguage: chosen })}
    />
  );
};
