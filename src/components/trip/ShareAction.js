import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { usePremiumGate } from '../../hooks/premium/usePremiumGate.js';
import { toastShown } from '../../store/appSlice.js';
import { shareTrip } from '../../store/trip/shareThunks.js';
import ActionTile from '../common/ActionTile.js';

const NOT_SUBSCRIBED_MESSAGE =
  'Couldn’t confirm your subscription. Restore it in Settings, under Premium.';

const MESSAGES_BY_ERROR_CODE = {
  premium_required: NOT_SUBSCRIBED_MESSAGE,
  recovery_code_invalid: NOT_SUBSCRIBED_MESSAGE,
  trip_ended: 'This trip is over, so there’s nothing to share.',
  trip_not_found: 'This trip is no longer in the timetable, so it can’t be shared.',
};

function describeFailure({ kind, code }) {
  if (kind === 'network') return 'Sharing needs a connection. Try again when you’re back online.';
  return MESSAGES_BY_ERROR_CODE[code] ?? 'Couldn’t share your trip. Try again in a moment.';
}

const ShareAction = ({ isShared }) => {
  const dispatch = useDispatch();
  const requirePremium = usePremiumGate();
  const [isBusy, setIsBusy] = useState(false);

  async function openShareSheet() {
    setIsBusy(true);
    await dispatch(shareTrip()).catch((error) =>
      dispatch(toastShown({ message: describeFailure(error) })),
    );
    setIsBusy(false);
  }

  return (
    <ActionTile
      icon={Share}
      text={isShared ? 'Sharing' : 'Share'}
      label={isShared ? 'Sharing, send again' : 'Share trip'}
      tone={isShared ? 'info' : 'neutral'}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => requirePremium('sharing', openShareSheet)}
    />
  );
};

export default ShareAction;
