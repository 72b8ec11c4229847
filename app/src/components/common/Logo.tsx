import { Image } from 'react-native';
import logo from '../../../assets/logo.png';

export function Logo({ size }: { size: number }) {
  return <Image source={logo} aria-hidden alt="" style={{ width: size, height: size }} />;
}
