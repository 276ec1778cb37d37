export { Modal as InnerModal } from 'react-native';
