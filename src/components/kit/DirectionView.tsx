import { View, type ViewProps } from 'react-native';
import type { Direction } from '../../../core/text/textDirection';
import { useDirection } from '../../i18n/useDirection';
import { viewDirectionProps } from './directionProps';

interface Props extends ViewProps {
  /** The interface's own, unless given. */
  direction?: Direction;
}

export const DirectionView = ({ direction, style, ...rest }: Props) => {
  const interfaceDirection = useDirection();
  const props = viewDirectionProps(direction ?? interfaceDirection);
  return <View {...rest} {...props} style={[props.style, style]} />;
};
