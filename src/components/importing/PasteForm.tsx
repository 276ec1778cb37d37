import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_TITLE_CHARS } from '../../../core/plans/limits';
import { Button } from '../kit/Button';
import { confirm } from '../kit/confirm';
import { FormField } from '../kit/FormField';
import { Panel } from '../kit/Panel';

interface Props {
  /** A new draft keeps its project's title. */
  hasTitle: boolean;
  onSubmit: (text: string, title: string) => Promise<void>;
}

export const PasteForm = ({ hasTitle, onSubmit }: Props) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { control, handleSubmit } = useForm({ defaultValues: { text: '', title: '' } });
  const hasText = useWatch({ control, name: 'text' }).length > 0;

  usePreventRemove(hasText, async ({ data: { action } }) => {
    // Only a finished import replaces this screen.
    const isImported = action.type === 'REPLACE';
    if (
      isImported ||
      (await confirm({
        title: t('importing.discardTitle'),
        message: t('importing.discardMessage'),
        confirmLabel: t('importing.discard'),
        isDestructive: true,
      }))
    ) {
      navigation.dispatch(action);
    }
  });

  return (
    <Panel>
      <FormField
        control={control}
        name="text"
        rules={{ validate: (text) => text.trim().length > 0 }}
        label={t('importing.pasteLabel')}
        placeholder={t('importing.pastePlaceholder')}
        invalidMessage={t('importing.textRequired')}
        multiline
        autoFocus
        autoCorrect={false}
        style={styles.text}
      />
      {hasTitle && (
        <FormField control={control} name="title" label={t('importing.optionalTitle')} maxLength={MAX_TITLE_CHARS} />
      )}
      <Button label={t('importing.continue')} onPress={handleSubmit(({ text, title }) => onSubmit(text, title))} />
    </Panel>
  );
};

const styles = StyleSheet.create({ text: { height: 200 } });
