import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

/**
 * Holds back leaving the screen while `isBlocking`. The screen is left when the optional
 * `trySave` resolves with true; otherwise `isConfirming` is set until the user decides.
 */
export function useLeaveGuard(isBlocking, trySave) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isBlocking, async ({ data }) => {
    if (await trySave?.()) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    isConfirming: blockedAction !== null,
    cancelLeave: () => setBlockedAction(null),
    confirmLeave() {
      setBlockedAction(null);
      navigation.dispatch(blockedAction);
    },
  };
}
