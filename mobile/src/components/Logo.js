import { Image } from 'react-native';

export function Logo({ size }) {
  const style = { width: size, height: size, borderRadius: size / 4 };
  return <Image source={require('../../assets/logo.png')} style={style} aria-hidden />;
}
