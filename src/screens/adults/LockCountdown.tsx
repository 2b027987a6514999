import {useEffect, useState, type ReactElement} from 'react';
import {AppText} from '../../components/AppText';
import {Picture} from '../../components/Picture';
import {useWindowLayout} from '../../components/useWindowLayout';
import {getRemainingLockMs} from '../../domain/parentGate';
import {useServices} from '../../services/ServicesContext';
import {useAppStore} from '../../store/AppStoreContext';
import {gateStrings} from '../../strings/adults';
import {colors} from '../../theme/colors';

const TICK_MS = 1000;

/** Shows the time left in the gate's lock, and ends the lock when it runs out. */
export function LockCountdown(): ReactElement {
  const {clock} = useServices();
  const {isShort} = useWindowLayout();
  const gateAttempts = useAppStore(state => state.gateAttempts);
  const endGateLock = useAppStore(state => state.endGateLock);
  const [remainingMs, setRemainingMs] = useState(() =>
    getRemainingLockMs(gateAttempts, clock.getCurrentTime()),
  );

  useEffect(() => {
    // The ticks bound the time left, so setting the clock back cannot add to it.
    const timer = setInterval(() => {
      const clockRemainingMs = getRemainingLockMs(
        gateAttempts,
        clock.getCurrentTime(),
      );
      setRemainingMs(previousMs =>
        Math.min(previousMs - TICK_MS, clockRemainingMs),
      );
    }, TICK_MS);
    return () => clearInterval(timer);
  }, [clock, gateAttempts]);

  useEffect(() => {
    if (remainingMs <= 0) {
      endGateLock();
    }
  }, [endGateLock, remainingMs]);

  return (
    <>
      <Picture imageId="hourglass_not_done" size={isShort ? 64 : 96} />
      <AppText
        role="timer"
        variant="title"
        maxFontSizeMultiplier={1.25}
        align="center">
        {gateStrings.formatLockTime(
          Math.max(1, Math.ceil(remainingMs / TICK_MS)),
        )}
      </AppText>
      <AppText
        role="alert"
        maxFontSizeMultiplier={1.5}
        color={colors.secondaryText}
        align="center">
        {gateStrings.lockReason}
      </AppText>
    </>
  );
}
