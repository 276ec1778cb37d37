import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import { Field, type FieldProps } from './Field';

interface Props<Values extends FieldValues> extends FieldProps {
  control: Control<Values>;
  name: FieldPath<Values>;
  rules?: UseControllerProps<Values>['rules'];
  /** Shown when the form's schema refuses the value, as the schema's own words are not translated. An error of type `refused` brings its own. */
  invalidMessage?: string;
}

export const FormField = <Values extends FieldValues>({
  control,
  name,
  rules,
  invalidMessage,
  error,
  ...rest
}: Props<Values>) => {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules });
  const isRefused = fieldState.error?.type === 'refused';
  const ownError = fieldState.error && ((isRefused ? undefined : invalidMessage) ?? fieldState.error.message);
  return <Field {...rest} ref={ref} value={value} onChangeText={onChange} onBlur={onBlur} error={ownError ?? error} />;
};
