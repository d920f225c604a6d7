import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppStore } from '../../../store/StoresProvider';

/** Opens Trip after a tap on a notification, also one that launched the app. */
export function TripOpener() {
  const navigation = useNavigation();
  const isOpenRequested = useAppStore('trip', state => state.isOpenRequested);
  const clearOpenRequest = useAppStore('trip', state => state.clearOpenRequest);
  useEffect(() => {
    if (isOpenRequested) {
      clearOpenRequest();
      navigation.navigate('Trip', undefined, { pop: true });
    }
  }, [isOpenRequested, clearOpenRequest, navigation]);
  return null;
}
