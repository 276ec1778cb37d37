import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_TITLE_CHARS } from '../../../core/plans/limits';
import { Button } from '../kit/Button';
import { FormField } from '../kit/FormField';
import { runHandler } from '../kit/Tappable';

interface Props {
  /** The present title, when renaming. */
  initial?: string;
  submitLabel: string;
  onSubmit: (title: string) => Promise<void>;
}

export const TitleForm = ({ initial = '', submitLabel, onSubmit }: Props) => {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: { title: initial } });
  const submit = handleSubmit(({ title }) => onSubmit(title.trim()));
  return (
    <>
      <FormField
        control={control}
        name="title"
        rules={{ validate: (title) => title.trim().length > 0 }}
        label={t('importing.titleLabel')}
        invalidMessage={t('importing.titleRequired')}
        maxLength={MAX_TITLE_CHARS}
        autoFocus={!initial}
        onSubmitEditing={() => void runHandler(submit)}
      />
      <Button label={submitLabel} onPress={submit} />
    </>
  );
};
