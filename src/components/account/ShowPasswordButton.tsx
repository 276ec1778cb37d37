import { useTranslation } from 'react-i18next';
import { Button } from '../kit/Button';

interface Props {
  isShown: boolean;
  onChange: (isShown: boolean) => void;
}

/** With no e-mail address to send a reset to, a mistyped new password would lock its owner out. */
export const ShowPasswordButton = ({ isShown, onChange }: Props) => {
  const { t } = useTranslation();
  return (
    <Button
      isSmall
      variant="link"
      hue="navy"
      icon={isShown ? 'eye-off-outline' : 'eye-outline'}
      label={t(isShown ? 'signIn.hidePassword' : 'signIn.showPassword')}
      onPress={() => onChange(!isShown)}
    />
  );
};
