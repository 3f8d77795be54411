import { useNavigation } from '@react-navigation/native';
import { Button } from '../kit';

export function OtherWaysIn() {
  const navigation = useNavigation();
  return (
    <>
      <Button
        variant="secondary"
        icon="business-outline"
        title="Use company login"
        onPress={() => navigation.navigate('CompanyLogin')}
      />
      <Button variant="ghost" title="Forgot your password?" onPress={() => navigation.navigate('ForgotPassword')} />
    </>
  );
}
