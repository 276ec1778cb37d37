import { StyleSheet } from 'react-native';
import type { IconName } from '../../theme/icons';
import type { Hue } from '../../theme/tokens';
import { Button } from '../kit/Button';
import { ButtonRow } from '../kit/ButtonRow';
import type { PressHandler } from '../kit/Tappable';

interface Action {
  icon: IconName;
  label: string;
  hue?: Hue;
  onPress: PressHandler;
}

/** An action that does not apply is left out. */
export const ActionGrid = ({ actions }: { actions: (Action | false | undefined)[] }) => (
  <ButtonRow>
    {actions.map(
      (action) =>
        action && <Button key={action.label} isSmall variant="soft" hue="brown" {...action} style={styles.button} />,
    )}
  </ButtonRow>
);

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
